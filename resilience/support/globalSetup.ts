import { buildServer } from '../../dev/stack/serverBuild';

export default function buildDebugServer(): Promise<void> {
  return buildServer();
}

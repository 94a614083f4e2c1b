import { withCleanup } from '../../dev/stack/command';
import { buildServer } from '../../dev/stack/serverBuild';
import { exportWebApp } from '../../dev/stack/webApp';

export default async function buildServerAndApp() {
  await buildServer();
  await withCleanup(exportWebApp);
}

import { execa } from 'execa';

import { type CleanupStack, SetupError } from './command';

/** Runs the Expo CLI in `projectDirectory` until it exits or `cleanup` runs. */
export async function runExpo(
  cleanup: CleanupStack,
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const subprocess = execa(
    process.execPath,
    // Babel allocates many short-lived objects, which a larger young generation collects less often.
    ['--max-semi-space-size=64', require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        EXPO_NO_DEPENDENCY_VALIDATION: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...environment,
      },
      stdio: 'inherit',
      reject: false,
    },
  );
  cleanup.defer(() => {
    subprocess.kill();
    return subprocess;
  });
  const { failed } = await subprocess;
  if (failed) throw new SetupError(`expo ${commandArguments[0]} failed. See its output above.`);
}

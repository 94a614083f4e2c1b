import { constants } from 'node:os';

/** A failure that the developer can fix. Its message is one line that includes the remedy. */
export class SetupError extends Error {}

type Cleanup = () => unknown;

/** Collects cleanup callbacks and runs them in reverse order of registration. */
export class CleanupStack {
  private readonly callbacks: Cleanup[] = [];
  private disposal: Promise<void> = Promise.resolve();

  defer(callback: Cleanup): void {
    this.callbacks.push(callback);
  }

  /** Runs every pending callback, also after one fails. Concurrent calls are serialized. */
  dispose(): Promise<void> {
    this.disposal = this.disposal.then(() => this.runCallbacks());
    return this.disposal;
  }

  private async runCallbacks(): Promise<void> {
    for (let callback = this.callbacks.pop(); callback; callback = this.callbacks.pop()) {
      await Promise.resolve().then(callback).catch(console.error);
    }
  }
}

const activeCleanups = new Set<CleanupStack>();

/** Runs `action` with a cleanup stack that is disposed when `action` settles. */
export async function withCleanup<T>(action: (cleanup: CleanupStack) => Promise<T>): Promise<T> {
  const cleanup = new CleanupStack();
  activeCleanups.add(cleanup);
  try {
    return await action(cleanup);
  } finally {
    await cleanup.dispose();
    activeCleanups.delete(cleanup);
  }
}

/** Runs the `main` function of a command, and cleans up after success, failure or a signal. */
export function runCommand(main: (cleanup: CleanupStack) => Promise<void>): void {
  let signalExitCode: number | undefined;

  async function exit(exitCode: number): Promise<void> {
    for (const cleanup of [...activeCleanups].reverse()) await cleanup.dispose();
    process.exit(signalExitCode ?? exitCode);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      signalExitCode = 128 + constants.signals[signal];
      void exit(signalExitCode);
    });
  }
  withCleanup(main).then(
    () => exit(0),
    (error: unknown) => {
      if (signalExitCode === undefined) console.error(isUsageError(error) ? error.message : error);
      return exit(1);
    },
  );
}

function isUsageError(error: unknown): error is Error {
  const isArgumentError =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return error instanceof SetupError || isArgumentError;
}

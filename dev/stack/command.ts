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

/** Runs `action` with a cleanup stack that is disposed when `action` settles. */
export async function withCleanup<T>(action: (cleanup: CleanupStack) => Promise<T>): Promise<T> {
  const cleanup = new CleanupStack();
  try {
    return await action(cleanup);
  } finally {
    await cleanup.dispose();
  }
}

/** Runs the `main` function of a command, and cleans up after success, failure or a signal. */
export function runCommand(main: (cleanup: CleanupStack) => Promise<void>): void {
  const cleanup = new CleanupStack();
  let isExiting = false;

  function exit(): void {
    isExiting = true;
    void cleanup.dispose().then(() => process.exit());
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      process.exitCode = 128 + constants.signals[signal];
      exit();
    });
  }
  main(cleanup).then(exit, (error: unknown) => {
    if (!isExiting) {
      console.error(error instanceof SetupError ? error.message : error);
      process.exitCode = 1;
    }
    exit();
  });
}

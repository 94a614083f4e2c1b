import { closeSync, openSync, readFileSync } from 'node:fs';

import { execa, type ExecaChildProcess } from 'execa';

import { SetupError } from './command';
import { waitUntil } from './waitUntil';

interface ServerSettings {
  executablePath: string;
  environment: Record<string, string>;
  healthUrl: string;
  logPath: string;
}

/** A `twofold-server serve` process that can be stopped and started again with the same settings. */
export class ServerProcess {
  private subprocess?: ExecaChildProcess;

  constructor(readonly settings: ServerSettings) {}

  get processId(): number | undefined {
    return this.isRunning ? this.subprocess?.pid : undefined;
  }

  private get isRunning(): boolean {
    return this.subprocess?.exitCode === null && this.subprocess.signalCode === null;
  }

  /** Resolves when the migrations are applied and the health check passes. */
  async start(): Promise<void> {
    const { executablePath, environment, healthUrl, logPath } = this.settings;
    const logFile = openSync(logPath, 'a');
    this.subprocess = execa(executablePath, ['serve'], {
      env: { ...process.env, ...environment },
      stdio: ['ignore', logFile, logFile],
      reject: false,
    });
    closeSync(logFile);
    await waitUntil('the health check to pass', async () => {
      if (!this.isRunning) throw this.createExitError();
      const response = await fetch(healthUrl).catch(() => undefined);
      return response?.ok;
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.subprocess?.kill(signal);
    await this.subprocess;
  }

  /** Rejects, with the last line of the log, when the process exits. */
  async rejectOnExit(): Promise<never> {
    await this.subprocess;
    throw this.createExitError();
  }

  /** Runs another subcommand, such as `grant-role`, with the same environment. */
  async runSubcommand(...commandArguments: string[]): Promise<void> {
    await execa(this.settings.executablePath, commandArguments, {
      env: { ...process.env, ...this.settings.environment },
    });
  }

  readLog(): string {
    return readFileSync(this.settings.logPath, 'utf8');
  }

  private createExitError(): SetupError {
    return new SetupError(`The server exited: ${this.readLog().trim().split('\n').at(-1)}`);
  }
}

import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import getPort from 'get-port';
import { Pool } from 'pg';

import type { CleanupStack } from './command';
import { createTemporaryDatabase } from './database';
import { createTemporaryDirectory } from './files';
import { loopbackHost } from './httpServer';
import { type MailCatcher, startMailCatcher } from './mailCatcher';
import { type BuildProfile, getExecutablePath } from './serverBuild';
import { ServerProcess } from './serverProcess';

/** Seeds, tests and benchmarks act as many users from one address, faster than a person. */
const raisedLimits = {
  CODE_RESEND_INTERVAL_SECONDS: '0',
  CODE_DAILY_LIMIT_PER_ADDRESS: '100000',
  CODE_HOURLY_LIMIT_PER_IP: '100000',
  WRITE_LIMIT_PER_MINUTE: '1000000',
};

export interface Hosts {
  /** The address that servers listen on. */
  listen: string;
  /** The address in the URLs that the app receives. */
  public: string;
}

export const loopbackHosts: Hosts = { listen: loopbackHost, public: loopbackHost };

/** Each option defaults to a temporary resource, a free port or loopback. */
export interface StackOptions {
  profile?: BuildProfile;
  databaseUrl?: string;
  mediaDirectory?: string;
  logPath?: string;
  mailCatcher?: MailCatcher;
  hosts?: Hosts;
  ports?: { api: number; socket: number; inbox?: number };
  /** Additional variables of the server. */
  environment?: Record<string, string>;
}

export interface Stack {
  /** Always on loopback, whatever `hosts` is. */
  apiUrl: string;
  socketUrl: string;
  database: Pool;
  mailCatcher: MailCatcher;
  server: ServerProcess;
}

/** Starts a mail catcher and the built server on a migrated database, until `cleanup` runs. */
export async function startStack(
  cleanup: CleanupStack,
  options: StackOptions = {},
): Promise<Stack> {
  const directory = createTemporaryDirectory(cleanup);
  const {
    profile = 'debug',
    databaseUrl = await createTemporaryDatabase(cleanup),
    mediaDirectory = path.join(directory, 'media'),
    logPath = path.join(directory, 'server.log'),
    hosts = loopbackHosts,
    ports = { api: await findFreePort(), socket: await findFreePort() },
    mailCatcher = await startMailCatcher(cleanup, ports.inbox),
  } = options;
  mkdirSync(mediaDirectory, { recursive: true });

  const apiUrl = `http://${loopbackHost}:${ports.api}`;
  const server = new ServerProcess({
    executablePath: getExecutablePath(profile),
    healthUrl: `${apiUrl}/health`,
    logPath,
    environment: {
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: `${hosts.listen}:${ports.api}`,
      SOCKET_ADDRESS: `${hosts.listen}:${ports.socket}`,
      PUBLIC_URL: `http://${hosts.public}:${ports.api}`,
      PUBLIC_SOCKET_URL: `http://${hosts.public}:${ports.socket}`,
      SESSION_SECRET: createSessionSecret(),
      SMTP_URL: mailCatcher.smtpUrl,
      MAIL_FROM: 'Twofold <no-reply@twofold.test>',
      MEDIA_STORE_URL: pathToFileURL(mediaDirectory).href,
      SHUTDOWN_TIMEOUT_SECONDS: '1',
      ...raisedLimits,
      ...options.environment,
    },
  });
  cleanup.defer(() => server.stop());
  await server.start();

  const database = new Pool({ connectionString: databaseUrl });
  cleanup.defer(() => database.end());

  return {
    apiUrl,
    socketUrl: `http://${loopbackHost}:${ports.socket}`,
    database,
    mailCatcher,
    server,
  };
}

export function createSessionSecret(): string {
  return randomBytes(32).toString('hex');
}

export function findFreePort(): Promise<number> {
  return getPort({ host: loopbackHost });
}

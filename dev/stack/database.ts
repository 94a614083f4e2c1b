import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, DatabaseError, defaults, escapeIdentifier, escapeLiteral } from 'pg';

import { type CleanupStack, SetupError } from './command';

const insufficientPrivilegeCode = '42501';
const exampleUrl = 'postgres://user:password@localhost:5432/twofold';

// Like psql and the server, default to the operating system's user; pg reads only $USER.
defaults.user = userInfo().username;

/** Returns the URL of the development database, or of a sibling whose name ends in `suffix`. */
export function getDatabaseUrl(suffix?: string): string {
  const url = URL.parse(process.env.DATABASE_URL ?? 'postgres://localhost/twofold');
  if (!url?.protocol.startsWith('postgres') || url.pathname.length < 2) {
    throw new SetupError(`DATABASE_URL is not valid. Set it in the form ${exampleUrl}.`);
  }
  if (suffix) url.pathname += `_${suffix}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(getDatabaseName(databaseUrl));
}

function describeConnectionError(client: Client, error: unknown): string {
  const isNetworkError =
    error instanceof AggregateError || (error instanceof Error && 'syscall' in error);
  if (isNetworkError || String(error).includes('timeout')) {
    return `PostgreSQL is unreachable at ${client.host}:${client.port}. Start it, or set DATABASE_URL to its address.`;
  }
  const reason = error instanceof DatabaseError ? error.message : 'a password is required';
  return `PostgreSQL refused the login of "${client.user}" (${reason}). Set DATABASE_URL in the form ${exampleUrl}.`;
}

/** Runs `statement` in the `postgres` database of the server that hosts `databaseUrl`. */
export async function runMaintenanceQuery<Row extends object>(
  databaseUrl: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const url = new URL(databaseUrl);
  url.pathname = '/postgres';
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(describeConnectionError(client, error));
    });
    return (await client.query<Row>(statement, values)).rows;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === insufficientPrivilegeCode) {
      throw new SetupError(
        `PostgreSQL: ${error.message}. The role must own its databases and have CREATEDB: ALTER ROLE "${client.user}" CREATEDB.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

/** `FILE_COPY` forces two checkpoints, but does not write a large template to the WAL. */
type CopyStrategy = 'WAL_LOG' | 'FILE_COPY';

async function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
  strategy: CopyStrategy = 'WAL_LOG',
): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8' STRATEGY ${strategy}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function recreateDatabase(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await createDatabase(databaseUrl);
}

/** Creates a uniquely named database, which `cleanup` drops, and returns its URL. */
export async function createTemporaryDatabase(
  cleanup: CleanupStack,
  templateUrl?: string,
  strategy?: CopyStrategy,
): Promise<string> {
  const databaseUrl = getDatabaseUrl(`temporary_${randomBytes(4).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl, strategy);
  cleanup.defer(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Returns undefined if the database does not exist. */
export async function findDatabase(
  databaseUrl: string,
): Promise<{ comment: string | null } | undefined> {
  const [database] = await runMaintenanceQuery<{ comment: string | null }>(
    databaseUrl,
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)],
  );
  return database;
}

export async function setDatabaseComment(databaseUrl: string, comment: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `COMMENT ON DATABASE ${quoteDatabaseName(databaseUrl)} IS ${escapeLiteral(comment)}`,
  );
}

/** Recreates the database and runs `load`, unless an earlier `load` completed with this `fingerprint`. */
export async function prepareTemplateDatabase(
  databaseUrl: string,
  fingerprint: string,
  load: (databaseUrl: string) => Promise<void>,
): Promise<void> {
  if ((await findDatabase(databaseUrl))?.comment === fingerprint) return;
  await recreateDatabase(databaseUrl);
  await load(databaseUrl);
  await setDatabaseComment(databaseUrl, fingerprint);
}

import { Client } from 'pg';

import type { CleanupStack } from '../../dev/stack/command';
import type { Stack } from '../../dev/stack/stack';
import { waitUntil } from '../../dev/stack/waitUntil';

const lockKey = 1;

export interface Breakpoint {
  /** Resolves when a transaction of the server is paused at the breakpoint. */
  waitUntilReached: () => Promise<unknown>;
  release: () => Promise<void>;
}

/**
 * Pauses each transaction at the row that `write`, such as `INSERT ON claims`, changes and for which
 * the SQL `condition` holds. A fault can then hit a transaction at a known point, without timing.
 */
export async function setBreakpoint(
  cleanup: CleanupStack,
  { database }: Stack,
  write: string,
  condition = 'true',
): Promise<Breakpoint> {
  const lockHolder = new Client(database.options.connectionString);
  // A database restart closes the connection, which releases the lock.
  lockHolder.on('error', () => {});
  await lockHolder.connect();
  cleanup.defer(() => lockHolder.end());
  await lockHolder.query(
    `SELECT pg_advisory_lock(${lockKey});
     CREATE FUNCTION pause_at_breakpoint() RETURNS trigger LANGUAGE plpgsql AS $$
     BEGIN
         PERFORM pg_advisory_xact_lock_shared(${lockKey});
         RETURN NEW;
     END $$;
     CREATE TRIGGER breakpoint BEFORE ${write}
     FOR EACH ROW WHEN (${condition}) EXECUTE FUNCTION pause_at_breakpoint()`,
  );
  const waitersQuery = `SELECT FROM pg_locks WHERE locktype = 'advisory' AND objid = ${lockKey} AND NOT granted`;
  return {
    waitUntilReached: () =>
      waitUntil(write, async () => Boolean((await database.query(waitersQuery)).rowCount)),
    release: () => lockHolder.end(),
  };
}

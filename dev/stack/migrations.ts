import { execa } from 'execa';

import { getExecutablePath } from './serverBuild';

/** Applies the pending migrations with the debug server, which must be built. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await execa(getExecutablePath(), ['migrate'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}

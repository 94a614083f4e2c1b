import path from 'node:path';

import { runSeed } from '../seed/seed';
import {
  findDatabase,
  getDatabaseUrl,
  recreateDatabase,
  setDatabaseComment,
} from '../stack/database';
import { removeDirectory } from '../stack/files';
import { localDirectory } from '../stack/paths';
import type { Stack } from '../stack/stack';

export const mediaDirectory = path.join(localDirectory, 'media');

const incompleteSeedComment = 'Twofold development database with an incomplete seed';

export async function resetDevelopmentData(): Promise<void> {
  await recreateDatabase(getDatabaseUrl());
  removeDirectory(mediaDirectory);
}

/** Creates the database if it is missing, and recreates it if its seed failed or was interrupted. */
export async function prepareDevelopmentDatabase(): Promise<void> {
  const database = await findDatabase(getDatabaseUrl());
  if (!database || database.comment === incompleteSeedComment)
    await recreateDatabase(getDatabaseUrl());
}

export async function seedIfEmpty(stack: Stack): Promise<void> {
  const { rowCount } = await stack.database.query('SELECT FROM users LIMIT 1');
  if (rowCount !== 0) return;
  await setDatabaseComment(getDatabaseUrl(), incompleteSeedComment);
  await runSeed(stack);
  await setDatabaseComment(getDatabaseUrl(), 'Twofold development database');
}

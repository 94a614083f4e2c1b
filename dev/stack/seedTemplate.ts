import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { SeedIds } from '../seed/context';
import { runSeed } from '../seed/seed';
import { type CleanupStack, withCleanup } from './command';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
  prepareTemplateDatabase,
} from './database';
import { createTemporaryDirectory, hashFiles, listFiles, removeDirectory } from './files';
import { localDirectory } from './paths';
import { type Stack, startStack } from './stack';

const templateDirectory = path.join(localDirectory, 'seed-template');
const templateMediaDirectory = path.join(templateDirectory, 'media');
const idsPath = path.join(templateDirectory, 'ids.json');

export interface SeedTemplate {
  databaseUrl: string;
  ids: SeedIds;
}

/** Seeds a template database, unless the migrations and the seed are unchanged within this hour. */
export async function prepareSeedTemplate(): Promise<SeedTemplate> {
  const sourceHash = hashFiles(['server/migrations', 'dev/seed'].flatMap(listFiles));
  // The seed's times are relative to now, so a template expires.
  const currentHour = new Date().toISOString().slice(0, 'yyyy-mm-ddThh'.length);
  const databaseUrl = getDatabaseUrl('seed_template');
  if (!existsSync(idsPath)) await dropDatabase(databaseUrl);
  await prepareTemplateDatabase(databaseUrl, `${sourceHash} ${currentHour}`, loadSeed);
  return { databaseUrl, ids: JSON.parse(readFileSync(idsPath, 'utf8')) };
}

function loadSeed(databaseUrl: string): Promise<void> {
  removeDirectory(templateDirectory);
  return withCleanup(async (cleanup) => {
    const stack = await startStack(cleanup, {
      databaseUrl,
      mediaDirectory: templateMediaDirectory,
    });
    writeFileSync(idsPath, JSON.stringify(await runSeed(stack)));
  });
}

/** Starts a stack on temporary copies of the template's database and media. */
export async function startSeededStack(
  cleanup: CleanupStack,
  template: SeedTemplate,
  environment: Record<string, string>,
): Promise<Stack> {
  const databaseUrl = await createTemporaryDatabase(cleanup, template.databaseUrl);
  const mediaDirectory = createTemporaryDirectory(cleanup);
  cpSync(templateMediaDirectory, mediaDirectory, { recursive: true });
  return startStack(cleanup, { databaseUrl, mediaDirectory, environment });
}

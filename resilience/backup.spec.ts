import { readFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';
import { Client } from 'pg';

import { listMessages, searchListings } from '@/api/generated/sdk.gen';

import { createMemberClient } from '../bench/support/members';
import { connectMember } from '../bench/support/sockets';
import { createTemporaryDatabase } from '../dev/stack/database';
import { Factory } from '../dev/stack/factory';
import { createTemporaryDirectory, haveSameFiles } from '../dev/stack/files';
import { rootDirectory } from '../dev/stack/paths';
import { buyerIndex, openThread, sendMessage } from './support/chat';
import { prepareDraw } from './support/draws';
import { publishToFollowers } from './support/fanOut';
import { expect, test } from './support/fixtures';
import { getMember, listMemberIds } from './support/members';
import { findProgramDirectory } from './support/postgres';

/** Runs the first shell block under `heading` in the operations manual. */
async function runDocumentedSteps(heading: string, variables: Record<string, string>) {
  const manual = readFileSync(path.join(rootDirectory, 'docs/operations.md'), 'utf8');
  const script = new RegExp(`^#+ ${heading}$.*?^\`\`\`sh$(.*?)^\`\`\`$`, 'ms').exec(manual)?.[1];
  if (!script) throw new Error(`docs/operations.md has no shell block under "${heading}".`);
  const searchPath = [await findProgramDirectory(), process.env.PATH].join(path.delimiter);
  await execa('sh', ['-euc', script], { env: { ...process.env, PATH: searchPath, ...variables } });
}

/** Returns the row count and a checksum of the rows of every table. */
async function computeTableChecksums(databaseUrl: string): Promise<Record<string, unknown>> {
  const client = new Client(databaseUrl);
  await client.connect();
  const checksums: Record<string, unknown> = {};
  const tables = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(
      `SELECT count(*), sum(hashtextextended(item::text, 0)) FROM "${tablename}" AS item`,
    );
    checksums[tablename] = rows[0];
  }
  await client.end();
  return checksums;
}

test('the documented backup and restore lose nothing', async ({ cleanup, startServer }) => {
  const backupDirectory = createTemporaryDirectory(cleanup);
  const mediaDirectory = createTemporaryDirectory(cleanup);
  const stack = await startServer({ mediaDirectory });
  const databaseUrl = String(stack.database.options.connectionString);
  await publishToFollowers(stack, listMemberIds(10));
  await new Factory(stack).createPost(await getMember(stack, buyerIndex));
  const requestDraw = await prepareDraw(stack, 10);
  await requestDraw();
  const threadId = await openThread(stack);
  const socket = await connectMember(cleanup, stack.socketUrl, buyerIndex);
  const message = await sendMessage(socket, threadId, 'before-backup');
  await stack.server.stop();
  const restored = {
    databaseUrl: await createTemporaryDatabase(cleanup),
    mediaDirectory: createTemporaryDirectory(cleanup),
  };

  await runDocumentedSteps('Back up', {
    BACKUP_DIRECTORY: backupDirectory,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
  });
  await runDocumentedSteps('Restore', {
    BACKUP_DIRECTORY: backupDirectory,
    DATABASE_URL: restored.databaseUrl,
    MEDIA_DIRECTORY: restored.mediaDirectory,
  });

  expect(await computeTableChecksums(restored.databaseUrl)).toEqual(
    await computeTableChecksums(databaseUrl),
  );
  expect(haveSameFiles(restored.mediaDirectory, mediaDirectory)).toBe(true);

  // The session from before the backup searches, loads a photo and reads its thread.
  const client = createMemberClient(await startServer(restored), buyerIndex);
  const { data: listings } = await searchListings({ client, query: { q: 'tiger' } });
  const { data: messages } = await listMessages({ client, path: { id: threadId } });
  expect((await fetch(String(listings.items[0]?.photos[0]?.url))).status).toBe(200);
  expect(messages.items).toMatchObject([message]);
});

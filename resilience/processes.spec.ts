import { deleteSession, getAccount } from '@/api/generated/sdk.gen';
import type { Message, Notification } from '@/api/generated/types.gen';

import { createMemberClient } from '../bench/support/members';
import { connectMember } from '../bench/support/sockets';
import { waitForJobs } from '../dev/stack/jobs';
import type { Stack } from '../dev/stack/stack';
import { waitUntil } from '../dev/stack/waitUntil';
import { buyerIndex, openThread, sellerIndex, sendMessage } from './support/chat';
import { toFailure } from './support/failures';
import { listRecipientIds, pauseSecondBatch, publishToFollowers } from './support/fanOut';
import { expect, test as baseTest } from './support/fixtures';
import { getMember, getMemberEmail, listMemberIds } from './support/members';
import { uploadSmallPhoto } from './support/photos';
import { buildS3Environment } from './support/s3';
import { recordEvents } from './support/socketEvents';

const test = baseTest.extend<{ first: Stack; second: Stack }>({
  first: async ({ startServer, s3Url }, use) =>
    use(await startServer({ environment: buildS3Environment(s3Url) })),
  second: async ({ startServer, s3Url }, use) =>
    use(await startServer({ environment: buildS3Environment(s3Url) })),
});

/** Waits until every periodic task is scheduled in the future and has finished. Returns their kinds. */
async function waitForPeriodicTasks(stack: Stack): Promise<string[]> {
  const kinds = await waitUntil('the periodic tasks to be enqueued', async () => {
    const { rows } = await stack.database.query<{ kinds: string[] }>(
      'SELECT array_agg(kind) AS kinds FROM periodic_tasks HAVING min(next_run_at) > now()',
    );
    return rows[0]?.kinds;
  });
  await waitForJobs(stack);
  return kinds;
}

test('messages cross processes once and in order', async ({ cleanup, first, second }) => {
  const threadId = await openThread(first);
  const buyer = await connectMember(cleanup, first.socketUrl, buyerIndex);
  const seller = await connectMember(cleanup, second.socketUrl, sellerIndex);
  const deliveries = [buyer, seller].map((socket) => recordEvents<Message>(socket, 'message:new'));

  const messages = await Promise.all(
    Array.from({ length: 40 }, (_, index) =>
      sendMessage(index % 2 ? seller : buyer, threadId, `message-${index}`),
    ),
  );

  messages.sort((earlier, later) => earlier.sequence - later.sequence);
  await expect.poll(() => deliveries).toMatchObject([messages, messages]);
});

test('a notification reaches the sockets of both processes', async ({ cleanup, first, second }) => {
  const sockets = [
    await connectMember(cleanup, first.socketUrl, 0),
    await connectMember(cleanup, second.socketUrl, 1),
  ];
  const alerts = sockets.map((socket) => recordEvents<Notification>(socket, 'notification:new'));

  const targetId = await publishToFollowers(first, listMemberIds(2));

  await expect.poll(() => alerts).toMatchObject([[{ targetId }], [{ targetId }]]);
});

test('a sign-out on one process ends the session on both', async ({ cleanup, first, second }) => {
  const sockets = [
    await connectMember(cleanup, first.socketUrl, 0),
    await connectMember(cleanup, second.socketUrl, 0),
  ];
  const reasons = sockets.map((socket) => recordEvents<string>(socket, 'disconnect'));

  await deleteSession({ client: createMemberClient(first, 0) });

  const failure = await getAccount({ client: createMemberClient(second, 0) }).catch(toFailure);
  expect(failure).toMatchObject({ code: 'unauthenticated' });
  await expect.poll(() => reasons.flat()).toEqual(['io server disconnect', 'io server disconnect']);
});

test('a photo uploaded to one process is served by the other', async ({ first, second }) => {
  const url = await uploadSmallPhoto(await getMember(first, 0));

  const response = await fetch(url.replace(first.apiUrl, second.apiUrl));

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect(await response.arrayBuffer()).toEqual(await (await fetch(url)).arrayBuffer());
});

test('both processes work on the queue, and each job runs once', async ({ first, second }) => {
  const addresses = Array.from({ length: 24 }, (_, index) => getMemberEmail(index));

  await first.database.query(
    `INSERT INTO jobs (kind, payload)
     SELECT 'send_mail', jsonb_build_object('to', address, 'subject', 'Hello', 'text', 'Hello')
     FROM unnest($1::text[]) AS address`,
    [addresses],
  );
  await waitForJobs(first);

  // Each process sends to a mail catcher of its own.
  const listRecipientsByProcess = (): string[][] =>
    [first, second].map(({ mailCatcher }) => mailCatcher.listRecipients());
  await expect.poll(() => listRecipientsByProcess().flat().sort()).toEqual(addresses.sort());
  expect(listRecipientsByProcess()).not.toContainEqual([]);
});

test('two schedulers run each periodic task once', async ({ startServer }) => {
  const options = { environment: { SCHEDULER_ENABLED: 'true' } };
  const [first, second] = [await startServer(options), await startServer(options)];
  const kinds = await waitForPeriodicTasks(first);
  await first.database.query(
    `CREATE TABLE job_runs (kind text);
     CREATE FUNCTION record_job_run() RETURNS trigger LANGUAGE plpgsql
     AS 'BEGIN INSERT INTO job_runs VALUES (NEW.kind); RETURN NULL; END';
     CREATE TRIGGER record_run AFTER UPDATE OF lease_id ON jobs
     FOR EACH ROW WHEN (NEW.lease_id IS NOT NULL) EXECUTE FUNCTION record_job_run()`,
  );

  await first.database.query('UPDATE periodic_tasks SET next_run_at = now()');
  await waitForPeriodicTasks(second);

  const { rows } = await first.database.query<{ kind: string }>('SELECT kind FROM job_runs');
  expect(rows.map((row) => row.kind).sort()).toEqual(kinds.sort());
});

test('one process finishes the fan-out of a killed one', async ({
  cleanup,
  first,
  startServer,
}) => {
  const breakpoint = await pauseSecondBatch(cleanup, first);
  await publishToFollowers(first, listMemberIds());
  await breakpoint.waitUntilReached();
  const survivor = await startServer();

  await first.server.stop('SIGKILL');
  await breakpoint.release();
  await waitForJobs(survivor);

  expect(await listRecipientIds(survivor, 'new_collab')).toEqual(listMemberIds().sort());
});

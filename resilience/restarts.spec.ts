import { getAccount, getHealth } from '@/api/generated/sdk.gen';
import type { Message } from '@/api/generated/types.gen';

import { createMemberClient } from '../bench/support/members';
import { connectMember } from '../bench/support/sockets';
import { createApiClient } from '../dev/stack/users';
import { setBreakpoint } from './support/breakpoint';
import {
  buyerIndex,
  createChatWorkload,
  listStoredMessages,
  openThread,
  sellerIndex,
  sendMessage,
} from './support/chat';
import { listWinnerMailRecipients, prepareDraw, winnerCount, winnerEmails } from './support/draws';
import { createEntryWorkload, listStoredTickets, sortTickets } from './support/entries';
import { omitBusyFailure, toFailure, unavailableFailure } from './support/failures';
import { listRecipientIds, pauseSecondBatch, publishToFollowers } from './support/fanOut';
import { processFaults } from './support/faults';
import { expect, test } from './support/fixtures';
import { waitForJobsAndRetries } from './support/jobs';
import { runLoadThroughFault } from './support/load';
import { listMemberIds } from './support/members';
import { recordEvents } from './support/socketEvents';

for (const { name, createFault, expectedFailure } of processFaults) {
  test.describe(name, () => {
    test('keeps exactly the acknowledged entries', async ({ startServer, postgres }) => {
      const stack = await startServer();
      const workload = await createEntryWorkload(stack);

      const outcome = await runLoadThroughFault(workload, createFault(stack, postgres));

      expect(omitBusyFailure(outcome.failures)).toEqual([expectedFailure]);
      expect(await listStoredTickets(stack)).toEqual(sortTickets(outcome.results));
    });

    test('keeps exactly the acknowledged messages', async ({ cleanup, startServer, postgres }) => {
      const stack = await startServer();
      const workload = await createChatWorkload(cleanup, stack);

      const outcome = await runLoadThroughFault(workload, createFault(stack, postgres));

      const messages = outcome.results.sort((first, second) => first.sequence - second.sequence);
      expect(omitBusyFailure(outcome.failures)).toEqual([expectedFailure]);
      expect(await listStoredMessages(stack)).toEqual(messages);
      expect(messages.at(-1)?.sequence).toBe(messages.length);
    });

    test('in a fan-out notifies each follower once', async ({ cleanup, startServer, postgres }) => {
      const stack = await startServer();
      const fault = createFault(stack, postgres);
      const breakpoint = await pauseSecondBatch(cleanup, stack);
      await publishToFollowers(stack, listMemberIds());
      await breakpoint.waitUntilReached();

      await fault.inject();
      await breakpoint.release();
      await fault.recover();
      await waitForJobsAndRetries(stack);

      expect(await listRecipientIds(stack, 'new_collab')).toEqual(listMemberIds().sort());
    });

    test('in a draw leaves it repeatable', async ({ cleanup, startServer, postgres }) => {
      const stack = await startServer();
      const fault = createFault(stack, postgres);
      const entrantIds = listMemberIds(1100);
      const requestDraw = await prepareDraw(stack, entrantIds.length);
      const breakpoint = await setBreakpoint(cleanup, stack, 'INSERT ON claims');
      const interruptedDraw = requestDraw().catch(toFailure);
      await breakpoint.waitUntilReached();

      await fault.inject();
      await breakpoint.release();
      await fault.recover();
      await expect(requestDraw).toPass();
      await waitForJobsAndRetries(stack);

      const winnerIds = entrantIds.splice(0, winnerCount);
      expect(await interruptedDraw).toEqual(expectedFailure);
      expect(await listRecipientIds(stack, 'event_won')).toEqual(winnerIds.sort());
      expect(await listRecipientIds(stack, 'event_lost')).toEqual(entrantIds.sort());
      await expect.poll(() => listWinnerMailRecipients(stack)).toEqual(winnerEmails);
    });
  });
}

test('the health check fails while PostgreSQL is down', async ({ startServer, postgres }) => {
  const stack = await startServer({ environment: { DATABASE_ACQUIRE_TIMEOUT_SECONDS: '1' } });
  const client = createApiClient(stack.apiUrl);

  await postgres.stop('fast');

  expect(await getHealth({ client }).catch(toFailure)).toEqual(unavailableFailure);
});

test('a connected app resumes after a PostgreSQL restart', async ({
  cleanup,
  startServer,
  postgres,
}) => {
  const stack = await startServer();
  const threadId = await openThread(stack);
  const buyer = await connectMember(cleanup, stack.socketUrl, buyerIndex);
  const seller = await connectMember(cleanup, stack.socketUrl, sellerIndex);
  const syncRequests = recordEvents(seller, 'sync:required');
  const deliveries = recordEvents<Message>(seller, 'message:new');

  await postgres.stop('fast');
  await postgres.start();
  await expect.poll(() => syncRequests).not.toEqual([]);

  // No request may fail on a pooled connection from before the restart.
  await getAccount({ client: createMemberClient(stack, sellerIndex) });
  const message = await sendMessage(buyer, threadId, 'after-restart');
  await expect.poll(() => deliveries).toMatchObject([message]);
});

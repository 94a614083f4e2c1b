import { connectMember } from '../bench/support/sockets';
import { setBreakpoint } from './support/breakpoint';
import { buyerIndex, listStoredMessages, openThread, sendMessage } from './support/chat';
import { createEntryWorkload, listStoredTickets, sortTickets } from './support/entries';
import { busyFailure, toFailure } from './support/failures';
import { expect, test } from './support/fixtures';
import { runLoadThroughFault } from './support/load';

test('entries beyond the request limit are refused, and succeed when repeated', async ({
  cleanup,
  startServer,
}) => {
  const stack = await startServer({ environment: { MAX_CONCURRENT_REQUESTS: '8' } });
  const workload = await createEntryWorkload(stack);
  const breakpoint = await setBreakpoint(cleanup, stack, 'INSERT ON entries');

  // The paused entries fill the limit from the start, so no phase precedes the fault.
  const outcome = await runLoadThroughFault(
    { ...workload, phaseLength: 0 },
    { inject: breakpoint.waitUntilReached, recover: breakpoint.release },
  );

  expect(outcome.failures).toEqual([busyFailure]);
  expect(await listStoredTickets(stack)).toEqual(sortTickets(outcome.results));
});

test("messages beyond a member's write limit are refused and not stored", async ({
  cleanup,
  startServer,
}) => {
  const stack = await startServer({ environment: { WRITE_LIMIT_PER_MINUTE: '10' } });
  const threadId = await openThread(stack);
  const socket = await connectMember(cleanup, stack.socketUrl, buyerIndex);

  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      sendMessage(socket, threadId, `message-${index}`).catch(toFailure),
    ),
  );

  expect(replies).toContainEqual({
    code: 'rate_limited',
    message: 'Too many requests. Try again in a moment.',
  });
  const acknowledged = replies.filter((reply) => 'id' in reply);
  expect(new Set(await listStoredMessages(stack))).toEqual(new Set(acknowledged));
});

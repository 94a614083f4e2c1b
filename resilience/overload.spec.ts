import { connectMember } from '../bench/support/sockets';
import { waitUntil } from '../dev/stack/waitUntil';
import { setBreakpoint } from './support/breakpoint';
import { buyerIndex, listStoredMessages, openThread, sendMessage } from './support/chat';
import {
  createEntryWorkload,
  listStoredTickets,
  sortTickets,
  type Ticket,
} from './support/entries';
import { busyFailure, type Failure, toFailure } from './support/failures';
import { expect, test } from './support/fixtures';

test('entries beyond the request limit are refused, and succeed when repeated', async ({
  cleanup,
  startServer,
}) => {
  const requestLimit = 8;
  const excessCount = 24;
  const stack = await startServer({ environment: { MAX_CONCURRENT_REQUESTS: `${requestLimit}` } });
  const { sendRequest } = await createEntryWorkload(stack);
  const breakpoint = await setBreakpoint(cleanup, stack, 'INSERT ON entries');
  const tickets: Ticket[] = [];
  const failuresByMember = new Map<number, Failure>();

  const requests = Array.from({ length: requestLimit + excessCount }, (_, memberIndex) =>
    sendRequest(memberIndex).then(
      (ticket) => tickets.push(ticket),
      (error: unknown) => failuresByMember.set(memberIndex, toFailure(error)),
    ),
  );
  await waitUntil('the refusals', () => failuresByMember.size >= excessCount);
  await breakpoint.release();
  await Promise.all(requests);
  for (const memberIndex of failuresByMember.keys()) tickets.push(await sendRequest(memberIndex));

  // A paused entry that times out is also `server_busy`, so the count proves the limit.
  expect([...failuresByMember.values()]).toEqual(Array(excessCount).fill(busyFailure));
  expect(await listStoredTickets(stack)).toEqual(sortTickets(tickets));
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

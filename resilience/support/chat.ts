import type { Socket } from 'socket.io-client';

import { createThread } from '@/api/generated/sdk.gen';
import type { Message } from '@/api/generated/types.gen';

import { createMemberClient } from '../../bench/support/members';
import { connectMember } from '../../bench/support/sockets';
import type { CleanupStack } from '../../dev/stack/command';
import { Factory } from '../../dev/stack/factory';
import type { Stack } from '../../dev/stack/stack';
import { offlineFailure, SocketRequestError } from './failures';
import type { Workload } from './load';
import { getMember } from './members';
import { uploadSmallPhoto } from './photos';

export const buyerIndex = 0;
export const sellerIndex = 1;

export type StoredMessage = Pick<Message, 'id' | 'clientMessageId' | 'sequence'>;

/** Opens a thread between the members `buyerIndex` and `sellerIndex`, and returns its ID. */
export async function openThread(stack: Stack): Promise<string> {
  const seller = await getMember(stack, sellerIndex);
  const photoUrls = [await uploadSmallPhoto(seller)];
  const listing = await new Factory(stack).createListing(seller, { photoUrls });
  const client = createMemberClient(stack, buyerIndex);
  return (await createThread({ client, body: { listingId: listing.id } })).data.id;
}

/** Like the app, refuses to send while disconnected, where the socket would buffer the event. */
export async function sendMessage(
  socket: Socket,
  threadId: string,
  clientMessageId: string,
): Promise<StoredMessage> {
  if (!socket.connected) throw new SocketRequestError(offlineFailure);
  const reply = await socket
    .emitWithAck('message:send', { threadId, clientMessageId, text: '아직 판매 중인가요?' })
    .catch(() => ({ error: offlineFailure }));
  if (reply.error) throw new SocketRequestError(reply.error);
  return { id: reply.id, clientMessageId, sequence: reply.sequence };
}

/** Opens a thread, in which both participants send concurrently. */
export async function createChatWorkload(
  cleanup: CleanupStack,
  stack: Stack,
): Promise<Workload<StoredMessage>> {
  const threadId = await openThread(stack);
  const buyer = await connectMember(cleanup, stack.socketUrl, buyerIndex);
  const seller = await connectMember(cleanup, stack.socketUrl, sellerIndex);
  return {
    clientCount: 16,
    phaseLength: 50,
    sendRequest: (index) => sendMessage(index % 2 ? seller : buyer, threadId, `message-${index}`),
  };
}

export async function listStoredMessages({ database }: Stack): Promise<StoredMessage[]> {
  const { rows } = await database.query<StoredMessage>(
    'SELECT id, client_message_id AS "clientMessageId", sequence FROM messages ORDER BY sequence',
  );
  return rows;
}

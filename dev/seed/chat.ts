import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';

import {
  createThread,
  sendMessage,
  setListingStatus,
  updateListing,
} from '@/api/generated/sdk.gen';
import type { Thread } from '@/api/generated/types.gen';

import { uploadArtwork, type User } from '../stack/users';
import type { SeedContext } from './context';
import listings from './data/listings.json';
import { threads, type ThreadSeed, type ThreadStep } from './data/threads';

type Participants = Record<'buyer' | 'seller', User>;

export async function seedThreads(context: SeedContext): Promise<void> {
  await Promise.all(threads.map((thread) => seedThread(context, thread)));
}

async function seedThread(context: SeedContext, seed: ThreadSeed): Promise<void> {
  const listing = listings.find(({ key }) => key === seed.listingKey);
  if (!listing) throw new Error(`The seed has no listing with the key "${seed.listingKey}".`);
  const listingId = context.getId('listing', listing.key);
  const buyer = context.getUser(seed.buyerKey);
  const seller = context.getUser(listing.sellerKey);
  await setListingStatus({
    client: seller.client,
    path: { id: listingId },
    body: { status: 'active' },
  });
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  context.addId('thread', seed.key, thread.id);
  for (const step of seed.steps) await runStep(context, thread, { buyer, seller }, step);
  await backdateMessages(context, thread.id, seed.steps);
  await markMessagesRead(context, thread.id, seed.unreadCount);
}

async function runStep(
  { stack }: SeedContext,
  thread: Thread,
  participants: Participants,
  step: ThreadStep,
): Promise<unknown> {
  if ('sender' in step) {
    const sender = participants[step.sender];
    const imageUrl = step.artwork && (await uploadArtwork(sender, step.artwork, 'chat'));
    const body = { threadId: thread.id, clientMessageId: randomUUID(), text: step.text, imageUrl };
    return sendMessage({ client: sender.client, body });
  }
  const request = { client: participants.seller.client, path: { id: thread.listingId } };
  if (step.change === 'reserve') {
    return setListingStatus({ ...request, body: { status: 'reserved', threadId: thread.id } });
  }
  await stack.database.query('UPDATE listings SET price_krw = previous_price_krw WHERE id = $1', [
    thread.listingId,
  ]);
  return updateListing({ ...request, body: { priceKrw: thread.listing?.priceKrw } });
}

async function backdateMessages(
  { stack }: SeedContext,
  threadId: string,
  steps: ThreadStep[],
): Promise<void> {
  const times = steps.map(({ minutesAgo }) => subMinutes(new Date(), minutesAgo));
  await stack.database.query(
    `WITH backdated AS (
         UPDATE messages SET created_at = ($2::timestamptz[])[sequence] WHERE thread_id = $1 RETURNING id, created_at
     ), backdated_notifications AS (
         UPDATE notifications SET created_at = backdated.created_at
         FROM notification_contents AS content JOIN backdated ON backdated.id = source_id
         WHERE content.id = content_id
     )
     UPDATE threads SET last_message_at = (SELECT max(created_at) FROM backdated) WHERE id = $1`,
    [threadId, times],
  );
}

/** Marks all but the last `unreadCount` messages as read, with their notifications. */
async function markMessagesRead(
  { stack }: SeedContext,
  threadId: string,
  unreadCount: number,
): Promise<void> {
  await stack.database.query(
    `UPDATE threads SET
         buyer_read_sequence = sequence - CASE WHEN sender_id = buyer_id THEN 0 ELSE $2 END,
         seller_read_sequence = sequence - CASE WHEN sender_id = seller_id THEN 0 ELSE $2 END
     FROM messages
     WHERE threads.id = $1 AND thread_id = $1 AND sequence = last_sequence`,
    [threadId, unreadCount],
  );
  await stack.database.query(
    `UPDATE notifications SET read_at = now()
     FROM notification_contents AS content
     JOIN messages ON messages.id = source_id
     JOIN threads ON threads.id = thread_id
     WHERE content.id = content_id AND thread_id = $1 AND sequence <= get_read_sequence(user_id, threads)`,
    [threadId],
  );
}

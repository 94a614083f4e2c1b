import { randomUUID } from 'node:crypto';

import {
  completeTrade,
  createListing,
  createReview,
  createThread,
  getCollab,
  replyToReview,
  sendMessage,
} from '@/api/generated/sdk.gen';

import { uploadArtwork, type User } from '../stack/users';
import type { SeedContext } from './context';
import {
  backgroundReviews,
  priceHistories,
  type ReviewSeed,
  testMemberTrades,
  type TradeSeed,
} from './data/trades';
import { backdateNotifications } from './notifications';
import { getTimeHoursAgo } from './times';

export async function seedTrades(context: SeedContext): Promise<void> {
  await Promise.all(testMemberTrades.map((trade) => seedTrade(context, trade)));
  await insertBackgroundTrades(context);
}

async function seedTrade(context: SeedContext, trade: TradeSeed): Promise<void> {
  const seller = context.getUser(trade.sellerKey);
  const buyer = context.getUser(trade.buyerKey);
  const listingId = await createTradedListing(context, trade);
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  for (const [index, text] of trade.messages.entries()) {
    await sendMessage({
      client: (index % 2 === 0 ? buyer : seller).client,
      body: { threadId: thread.id, clientMessageId: randomUUID(), text },
    });
  }
  const { data: listing } = await completeTrade({
    client: seller.client,
    path: { id: listingId },
    body: { buyerId: buyer.id },
  });
  if (!listing.tradeId) throw new Error(`The listing of the trade "${trade.key}" has no tradeId.`);
  if (trade.buyerReview) await seedReview(listingId, buyer, seller, trade.buyerReview);
  if (trade.sellerReview) await seedReview(listingId, seller, buyer, trade.sellerReview);
  context.addId('trade', trade.key, listing.tradeId);
  context.addId('thread', trade.key, thread.id);
  context.addId('listing', trade.key, listingId);

  const completedAt = getTimeHoursAgo(trade.completedHoursAgo);
  for (const id of [listingId, thread.id, listing.tradeId]) {
    await backdateNotifications(context, id, completedAt);
  }
  await backdateTrade(context, listingId, completedAt);
}

async function createTradedListing(context: SeedContext, trade: TradeSeed): Promise<string> {
  const seller = context.getUser(trade.sellerKey);
  const { client } = seller;
  const collabId = context.getId('collab', trade.collabKey);
  const { data: collab } = await getCollab({ client, path: { id: collabId } });
  const { data: listing } = await createListing({
    client,
    body: {
      collabId,
      title: collab.title,
      categoryId: collab.categoryId,
      size: trade.size,
      condition: 'like_new',
      priceKrw: trade.priceKrw,
      photoUrls: [await uploadArtwork(seller, `collabs/${trade.collabKey}-1.webp`)],
    },
  });
  return listing.id;
}

async function seedReview(
  listingId: string,
  author: User,
  recipient: User,
  { reply, ...review }: ReviewSeed,
): Promise<void> {
  const { data } = await createReview({ client: author.client, body: { listingId, ...review } });
  if (reply) {
    await replyToReview({ client: recipient.client, path: { id: data.id }, body: { body: reply } });
  }
}

/** Moves a trade, with its listing, messages and reviews, to `completedAt`, and marks its thread read. */
async function backdateTrade(
  context: SeedContext,
  listingId: string,
  completedAt: Date,
): Promise<void> {
  await context.stack.database.query(
    `WITH trade AS (UPDATE trades SET completed_at = $2::timestamptz WHERE listing_id = $1 RETURNING id),
         thread AS (
             UPDATE threads
             SET created_at = $2 - interval '1 day', last_message_at = $2,
                 buyer_read_sequence = last_sequence, seller_read_sequence = last_sequence
             WHERE listing_id = $1 RETURNING id, last_sequence
         ),
         backdated_messages AS (
             UPDATE messages SET created_at = $2 - (last_sequence - sequence) * interval '47 minutes'
             FROM thread WHERE thread_id = thread.id
         ),
         backdated_reviews AS (
             UPDATE reviews SET created_at = $2 + interval '1 hour' FROM trade WHERE trade_id = trade.id
         )
     UPDATE listings SET created_at = $2 - interval '2 days' WHERE id = $1`,
    [listingId, completedAt],
  );
}

function listBackgroundSales(context: SeedContext): object[] {
  return priceHistories.flatMap(({ collabKey, sellerKeys, sizes, prices }) => {
    const sellerIds = sellerKeys.map((key) => context.getId('user', key));
    const buyerIds = context.sampleBackgroundMembers(prices.length);
    return prices.map((price, index) => ({
      collab_id: context.getId('collab', collabKey),
      seller_id: sellerIds[index % sellerIds.length],
      buyer_id: buyerIds[index],
      size: sizes[index % sizes.length],
      condition: index % 3 === 0 ? 'new' : 'like_new',
      price_krw: price * 1000,
      elapsed_fraction: (index + 1) / (prices.length + 1),
    }));
  });
}

/** Background members have no session, so their trades are inserted, each with a deleted listing. */
async function insertBackgroundTrades(context: SeedContext): Promise<void> {
  await context.stack.database.query(
    `WITH sales AS (
         SELECT sale.*, gen_random_uuid() AS listing_id, gen_random_uuid() AS trade_id, title, category_id,
             release_at + (now() - release_at) * elapsed_fraction AS completed_at
         FROM jsonb_to_recordset($1) AS sale (
             collab_id uuid, seller_id uuid, buyer_id uuid, size text, condition listing_condition,
             price_krw integer, elapsed_fraction float
         )
         JOIN collabs ON collabs.id = collab_id
     ),
     inserted_listings AS (
         INSERT INTO listings (id, seller_id, buyer_id, collab_id, category_id, title, size, condition,
             price_krw, status, image_ids, created_at, deleted_at)
         SELECT listing_id, seller_id, buyer_id, collab_id, category_id, title, size, condition,
             price_krw, 'sold', '{}', completed_at, now()
         FROM sales
     ),
     inserted_trades AS (
         INSERT INTO trades (id, listing_id, seller_id, buyer_id, collab_id, title, size, condition, price_krw, completed_at)
         SELECT trade_id, listing_id, seller_id, buyer_id, collab_id, title, size, condition, price_krw, completed_at
         FROM sales
     ),
     -- Rotating by time keeps equal comments apart in a seller's list.
     numbered_sales AS (
         SELECT *, row_number() OVER (PARTITION BY seller_id ORDER BY completed_at)::integer - 1 AS sale_index
         FROM sales
     ),
     reviewed_sales AS (
         SELECT *, gen_random_uuid() AS review_id
         FROM numbered_sales, jsonb_to_record($2::jsonb -> (sale_index % jsonb_array_length($2)))
             AS review (rating integer, comment text, reply text)
         WHERE rating IS NOT NULL
     ),
     inserted_reviews AS (
         INSERT INTO reviews (id, trade_id, from_user_id, to_user_id, author_role, rating, comment, created_at)
         SELECT review_id, trade_id, buyer_id, seller_id, 'buyer', rating, comment, completed_at
         FROM reviewed_sales
     )
     INSERT INTO review_replies (review_id, body, created_at)
     SELECT review_id, reply, completed_at FROM reviewed_sales WHERE reply IS NOT NULL`,
    [JSON.stringify(listBackgroundSales(context)), JSON.stringify(backgroundReviews)],
  );
}

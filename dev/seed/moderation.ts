import { randomUUID } from 'node:crypto';

import {
  completeTrade,
  createAppeal,
  createComment,
  createListing,
  createModerationAction,
  createModerationTerm,
  createPost,
  createReport,
  createReview,
  createThread,
  getCollab,
  sendMessage,
} from '@/api/generated/sdk.gen';
import type { Listing, ModerationAction, NewListing, NewReport } from '@/api/generated/types.gen';

import { uploadArtwork, type User } from '../stack/users';
import { seedAccount } from './accounts';
import type { SeedContext } from './context';
import { caseMembers, terms } from './data/moderation';

type Target = Pick<NewReport, 'targetType' | 'targetId'>;
type ReportSeed = Pick<NewReport, 'reason' | 'details'> & { reporterKey: string };

/** The steps run from the oldest case to the newest. */
export async function seedModeration(context: SeedContext): Promise<void> {
  await Promise.all(caseMembers.map((account) => seedAccount(context, account)));
  for (const text of terms) {
    await createModerationTerm({ client: context.getUser('moderator').client, body: { text } });
  }
  await seedSuspension(context);
  await seedHiddenPost(context);
  await seedDisputedTrade(context);
  await seedSpamComment(context);
  await seedCounterfeitListing(context);
  await backdateCases(context);
}

async function seedSuspension(context: SeedContext): Promise<void> {
  const { id, client } = context.getUser('suspended');
  const target: Target = { targetType: 'user', targetId: id };
  await fileReports(context, target, [
    { reporterKey: 'haeun', reason: 'scam', details: '대리 응모비를 받고 연락을 끊었어요.' },
    { reporterKey: 'seok', reason: 'scam' },
  ]);
  await takeAction(
    context,
    target,
    'suspend',
    'Charging members for raffle entries, which are free.',
  );
  const text = 'I refunded both members yesterday and will remove the offer from my profile.';
  await createAppeal({ client, path: { id }, body: { text } });
}

async function seedHiddenPost(context: SeedContext): Promise<void> {
  const author = context.getUser('promoter');
  const { data: post } = await createPost({
    client: author.client,
    body: {
      caption: 'This whole look is 70% off in my shop until midnight. Link in bio!',
      photoUrls: [await uploadArtwork(author, 'posts/outfit-05-2.webp')],
    },
  });
  context.addId('post', 'hidden', post.id);
  const target: Target = { targetType: 'post', targetId: post.id };
  await fileReports(context, target, [
    { reporterKey: 'taeo', reason: 'spam', details: '제 사진을 허락 없이 광고에 썼어요.' },
  ]);
  await takeAction(
    context,
    target,
    'hide',
    'Advertising with another member’s photo isn’t allowed.',
  );
}

async function seedDisputedTrade(context: SeedContext): Promise<void> {
  const [seller, buyer] = [context.getUser('promoter'), context.getUser('disputer')];
  const { id: listingId } = await createArtworkListing(context, seller, 'ink-high', {
    title: 'Ink High, worn twice',
    priceKrw: 185_000,
  });
  // An older `created_at` keeps this sold listing out of the Market's first rows.
  await context.stack.database.query(
    "UPDATE listings SET created_at = created_at - interval '4 days' WHERE id = $1",
    [listingId],
  );
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  await sendText(buyer, thread.id, 'Would you take 160,000?');
  await sendText(seller, thread.id, 'No. Full price, today only.');
  await sendText(buyer, thread.id, 'Then I’ll pass, thanks.');
  const {
    data: { tradeId },
  } = await completeTrade({
    client: seller.client,
    path: { id: listingId },
    body: { buyerId: buyer.id },
  });
  if (!tradeId) throw new Error(`The completed listing ${listingId} has no tradeId.`);
  const { data: review } = await createReview({
    client: seller.client,
    body: { listingId, rating: 1, comment: 'Time waster. Nobody should ever sell to this person.' },
  });
  context.addId('trade', 'disputed', tradeId);
  await fileReports(context, { targetType: 'trade', targetId: tradeId }, [
    {
      reporterKey: 'disputer',
      reason: 'other',
      details: 'I only asked about the price. We never met.',
    },
  ]);
  await fileReports(context, { targetType: 'review', targetId: review.id }, [
    { reporterKey: 'disputer', reason: 'abuse' },
  ]);
}

async function seedSpamComment(context: SeedContext): Promise<void> {
  await createComment({
    client: context.getUser('promoter').client,
    path: { id: context.getId('post', 'han-river-dusk') },
    body: { body: '코디 정보는 프로필 오픈채팅으로 문의 주세요' },
  });
}

async function seedCounterfeitListing(context: SeedContext): Promise<void> {
  const [seller, buyer] = [context.getUser('reseller'), context.getUser('nari')];
  const { id: listingId } = await createArtworkListing(context, seller, 'tiger-high', {
    title: 'Tiger High, every size in stock',
    description:
      'Straight from the factory, same materials as retail. No box or receipt. Ships in 10 days.',
    priceKrw: 79_000,
  });
  context.addId('listing', 'auto-hidden', listingId);
  const { data: thread } = await createThread({ client: buyer.client, body: { listingId } });
  await sendText(buyer, thread.id, 'Could we meet in Hongdae so I can see them first?');
  const messageId = await sendText(
    seller,
    thread.id,
    'No meetups. Pay the full price in the next ten minutes or you lose the pair.',
  );
  context.addId('message', 'reported', messageId);
  await fileReports(context, { targetType: 'message', targetId: messageId }, [
    { reporterKey: 'nari', reason: 'scam' },
  ]);
  await fileReports(context, { targetType: 'listing', targetId: listingId }, [
    { reporterKey: 'hyun', reason: 'scam' },
    {
      reporterKey: 'beom',
      reason: 'counterfeit',
      details: '한정판인데 전 사이즈 재고가 있을 수 없어요.',
    },
    {
      reporterKey: 'jun',
      reason: 'counterfeit',
      details: 'These photos are copied from my listing.',
    },
  ]);
}

async function createArtworkListing(
  context: SeedContext,
  seller: User,
  collabKey: string,
  fields: Pick<NewListing, 'title' | 'description' | 'priceKrw'>,
): Promise<Listing> {
  const names = [`listings/${collabKey}.webp`, `collabs/${collabKey}-2.webp`];
  const photoUrls = await Promise.all(names.map((name) => uploadArtwork(seller, name)));
  const { client } = seller;
  const { data: collab } = await getCollab({
    client,
    path: { id: context.getId('collab', collabKey) },
  });
  const { data: listing } = await createListing({
    client,
    body: {
      ...fields,
      photoUrls,
      categoryId: collab.categoryId,
      size: '270',
      condition: 'like_new',
    },
  });
  return listing;
}

/** Returns the message's ID. */
async function sendText({ client }: User, threadId: string, text: string): Promise<string> {
  const { data } = await sendMessage({
    client,
    body: { threadId, text, clientMessageId: randomUUID() },
  });
  return data.id;
}

async function fileReports(
  context: SeedContext,
  target: Target,
  reports: ReportSeed[],
): Promise<void> {
  for (const { reporterKey, ...report } of reports) {
    await createReport({
      client: context.getUser(reporterKey).client,
      body: { ...target, ...report },
    });
  }
}

async function takeAction(
  context: SeedContext,
  target: Target,
  action: ModerationAction,
  reason: string,
): Promise<void> {
  await createModerationAction({
    client: context.getUser('moderator').client,
    body: { ...target, action, reason },
  });
}

/** Sets the cases three hours apart, in their order. Triggers then update the queue's times. */
async function backdateCases({ stack }: SeedContext): Promise<void> {
  await stack.database.query(
    `WITH ages AS (
         SELECT target_id, rank() OVER (ORDER BY min(created_at) DESC) * interval '3 hours' - interval '155 minutes' AS age
         FROM reports GROUP BY target_id
     ), backdated_reports AS (
         UPDATE reports
         SET created_at = created_at - age,
             content = content || jsonb_build_object('context', ARRAY(
                 SELECT line || jsonb_build_object('createdAt', (line ->> 'createdAt')::timestamptz - age)
                 FROM jsonb_array_elements(content -> 'context') AS line
             ))
         FROM ages WHERE ages.target_id = reports.target_id
     ), backdated_posts AS (
         UPDATE posts SET created_at = created_at - age FROM ages WHERE target_id = id
     ), backdated_listings AS (
         UPDATE listings SET created_at = created_at - age FROM ages WHERE target_id = id
     ), backdated_owners AS (
         UPDATE users SET created_at = created_at - interval '12 days' WHERE id IN (SELECT owner_id FROM moderation_cases)
     ), backdated_restrictions AS (
         UPDATE restrictions SET created_at = created_at - age, appealed_at = appealed_at - age / 3
         FROM ages WHERE ages.target_id = restrictions.target_id
     )
     UPDATE moderation_actions SET created_at = created_at - age FROM ages WHERE ages.target_id = moderation_actions.target_id`,
  );
}

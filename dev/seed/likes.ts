import { likeTarget } from '@/api/generated/sdk.gen';

import type { SeedContext } from './context';
import collabs from './data/collabs.json';

const testMemberCollabKeys = [
  'ink-high',
  'moon-runner',
  'moon-knit',
  'patchwork-tote',
  'ridge-line-puffer',
];

export async function seedCollabLikes(context: SeedContext): Promise<void> {
  for (const { key, backgroundLikeCount, publishedHoursAgo } of collabs) {
    await insertBackgroundLikes(context, 'collab', key, backgroundLikeCount, publishedHoursAgo);
  }
  const { client } = context.getUser('member');
  for (const key of testMemberCollabKeys) {
    await likeTarget({ client, path: { type: 'collab', id: context.getId('collab', key) } });
  }
}

/** Inserts `count` likes of a seeded record, spread over the last `hourCount` hours. */
export async function insertBackgroundLikes(
  context: SeedContext,
  type: string,
  key: string,
  count: number,
  hourCount: number,
): Promise<void> {
  await context.stack.database.query(
    `INSERT INTO likes (user_id, target_type, target_id, created_at)
     SELECT user_id, $2, $3, now() - random() * $4 * interval '1 hour' FROM unnest($1::uuid[]) AS user_id`,
    [context.sampleBackgroundMembers(count), type, context.getId(type, key), hourCount],
  );
}

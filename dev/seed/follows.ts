import { followTarget } from '@/api/generated/sdk.gen';

import type { SeedContext } from './context';
import { members } from './data/accounts';
import { brands } from './data/brands';
import { backdateNotifications } from './notifications';
import { getTimeHoursAgo } from './times';

type TargetType = 'brand' | 'user';

const testMemberBrandKeys = ['hanul', 'seongsu', 'jogak', 'miro', 'pixel-tiger'];

export async function seedFollows(context: SeedContext): Promise<void> {
  for (const { key, backgroundFollowerCount } of brands) {
    await insertBackgroundFollows(context, 'brand', key, backgroundFollowerCount);
  }
  for (const [memberIndex, { key }] of members.entries()) {
    const brandKeys = brands
      .filter((_, index) => (index + memberIndex) % 3 === 0)
      .map((brand) => brand.key);
    const userKeys = members
      .filter((_, index) => index !== memberIndex && (index + memberIndex) % 3 !== 1)
      .map((member) => member.key);
    await followAll(context, key, 'brand', key === 'member' ? testMemberBrandKeys : brandKeys);
    await followAll(context, key, 'user', userKeys);
    await backdateNotifications(
      context,
      context.getId('user', key),
      getTimeHoursAgo(2 + memberIndex * 47),
    );
    await insertBackgroundFollows(context, 'user', key, 40 + ((memberIndex * 577) % 1200));
  }
}

async function followAll(
  context: SeedContext,
  followerKey: string,
  type: TargetType,
  targetKeys: string[],
): Promise<void> {
  const { client } = context.getUser(followerKey);
  for (const targetKey of targetKeys) {
    await followTarget({ client, path: { type, id: context.getId(type, targetKey) } });
  }
}

async function insertBackgroundFollows(
  context: SeedContext,
  type: TargetType,
  key: string,
  count: number,
): Promise<void> {
  await context.stack.database.query(
    `INSERT INTO follows (follower_id, target_type, target_id, created_at)
     SELECT unnest($1::uuid[]), $2, $3, now() - interval '55 days'`,
    [context.sampleBackgroundMembers(count), type, context.getId(type, key)],
  );
}

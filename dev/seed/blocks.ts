import { blockUser } from '@/api/generated/sdk.gen';

import type { SeedContext } from './context';

/** Blocks background members, so that the test member still sees every seeded post and listing. */
export async function seedBlocks(context: SeedContext): Promise<void> {
  const { client } = context.getUser('member');
  for (const userId of context.sampleBackgroundMembers(3)) {
    await blockUser({ client, path: { userId } });
  }
}

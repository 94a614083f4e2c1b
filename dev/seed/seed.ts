import type { Stack } from '../stack/stack';
import { seedAccounts } from './accounts';
import { seedArticles } from './articles';
import { seedBlocks } from './blocks';
import { seedBrands } from './brands';
import { seedThreads } from './chat';
import { seedCollabs } from './collabs';
import { SeedContext, type SeedIds } from './context';
import { seedEvents } from './events';
import { seedFollows } from './follows';
import { seedCollabLikes } from './likes';
import { seedListings } from './listings';
import { seedModeration } from './moderation';
import { markOldNotificationsRead } from './notifications';
import { seedPicks } from './picks';
import { seedPosts } from './posts';
import { seedTrades } from './trades';

/** Fills the empty database of `stack` through its API. */
export async function runSeed(stack: Stack): Promise<SeedIds> {
  console.log('Seeding the database...');
  const context = new SeedContext(stack);
  await seedAccounts(context);
  await seedBrands(context);
  await seedFollows(context);
  await seedCollabs(context);
  await seedCollabLikes(context);
  await seedEvents(context);
  await seedListings(context);
  await seedThreads(context);
  await seedPosts(context);
  await seedArticles(context);
  await seedPicks(context);
  await seedTrades(context);
  await seedModeration(context);
  await seedBlocks(context);
  await markOldNotificationsRead(context);
  return context.ids;
}

import {
  createCollab,
  listCategories,
  publishCollab,
  setCollabReminder,
} from '@/api/generated/sdk.gen';

import { uploadArtwork, type User } from '../stack/users';
import { getBrandManager } from './brands';
import type { SeedContext } from './context';
import collabs from './data/collabs.json';
import { backdateNotifications } from './notifications';
import { getKoreaTime, getTimeHoursAgo } from './times';

type PublishedCollabSeed = (typeof collabs)[number];
type DraftSeed = Omit<PublishedCollabSeed, 'publishedHoursAgo' | 'backgroundLikeCount'>;

const releaseHour = 11;

const draftCollab: DraftSeed = {
  key: 'draft',
  title: 'Summit Trail Winter',
  partnerKeys: ['hanul', 'ridge'],
  category: 'Sneakers',
  priceKrw: 229000,
  isLimited: true,
  releaseDayOffset: 30,
  description: 'The Summit Trail with a waterproof lining and deeper lugs for snow on granite.',
};

const scheduledCollab: DraftSeed = {
  key: 'scheduled',
  title: 'Moon Runner Second Firing',
  partnerKeys: ['hanul', 'moonjar'],
  category: 'Sneakers',
  priceKrw: 209000,
  isLimited: true,
  releaseDayOffset: 16,
  description: 'The kiln is open again: 300 more pairs, each with a newly glazed lace tag.',
};

export async function seedCollabs(context: SeedContext): Promise<void> {
  const { client } = context.getUser('manager');
  const { data: categories } = await listCategories({ client });
  for (const { name, id } of categories.items) context.addId('category', name, id);

  for (const collab of collabs) await seedPublishedCollab(context, collab);

  await createDraft(context, draftCollab, ['summit-trail-2', 'summit-trail-1']);
  await publishCollab({
    client,
    path: { id: await createDraft(context, scheduledCollab, ['moon-runner-2', 'moon-runner-1']) },
    body: { publishAt: getKoreaTime(3, 10).toISOString() },
  });
  await setCollabReminder({
    client: context.getUser('member').client,
    path: { id: context.getId('collab', 'ridge-line-puffer') },
  });
}

async function seedPublishedCollab(
  context: SeedContext,
  collab: PublishedCollabSeed,
): Promise<void> {
  const id = await createDraft(context, collab, [`${collab.key}-1`, `${collab.key}-2`]);
  await publishCollab({ client: getOwner(context, collab).client, path: { id }, body: {} });
  const publishedAt = getTimeHoursAgo(collab.publishedHoursAgo);
  await backdateNotifications(context, id, publishedAt);
  await context.stack.database.query(
    'UPDATE collabs SET created_at = $2, published_at = $2 WHERE id = $1',
    [id, publishedAt],
  );
}

async function createDraft(
  context: SeedContext,
  collab: DraftSeed,
  imageNames: string[],
): Promise<string> {
  const { key, title, description, priceKrw, isLimited } = collab;
  const owner = getOwner(context, collab);
  const { data } = await createCollab({
    client: owner.client,
    body: {
      title,
      description,
      priceKrw,
      isLimited,
      partnerIds: collab.partnerKeys.map((brandKey) => context.getId('brand', brandKey)),
      categoryId: context.getId('category', collab.category),
      imageUrls: await Promise.all(
        imageNames.map((name) => uploadArtwork(owner, `collabs/${name}.webp`)),
      ),
      releaseAt: getKoreaTime(collab.releaseDayOffset, releaseHour).toISOString(),
      shopUrl: isLimited ? undefined : `https://example.com/shop/${key}`,
    },
  });
  context.addId('collab', key, data.id);
  return data.id;
}

/** The manager of the first partner owns the collab. */
function getOwner(context: SeedContext, { partnerKeys: [brandKey = ''] }: DraftSeed): User {
  return getBrandManager(context, brandKey);
}

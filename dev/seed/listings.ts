import {
  createListing,
  createListingAlert,
  getCollab,
  listListablePrizes,
  saveListing,
  setListingStatus,
  updateListing,
} from '@/api/generated/sdk.gen';
import type { ListingCondition, ListingStatus } from '@/api/generated/types.gen';

import { uploadArtwork } from '../stack/users';
import type { SeedContext } from './context';
import listings from './data/listings.json';
import { backdateNotifications } from './notifications';
import { getTimeHoursAgo } from './times';

type ListingSeed = (typeof listings)[number];

const testMemberSavedKeys = [
  'tiger-high',
  'moon-knit',
  'moon-crossbody',
  'ink-high',
  'dancheong-court',
];

const testMemberAlerts = [
  { collabKey: 'tiger-high', size: '265', maxPriceKrw: 230_000 },
  { collabKey: 'patchwork-runner', size: '255' },
  { collabKey: 'moon-crossbody', maxPriceKrw: 90_000 },
];

export async function seedListings(context: SeedContext): Promise<void> {
  const { client } = context.getUser('member');
  for (const { collabKey, ...criteria } of testMemberAlerts) {
    await createListingAlert({
      client,
      body: { collabId: context.getId('collab', collabKey), ...criteria },
    });
  }
  await Promise.all(listings.map((listing) => seedListing(context, listing)));
}

async function seedListing(context: SeedContext, listing: ListingSeed): Promise<void> {
  const { client } = context.getUser(listing.sellerKey);
  const { database } = context.stack;
  const path = { id: await createSeedListing(context, listing) };
  context.addId('listing', listing.key, path.id);
  if (testMemberSavedKeys.includes(listing.key)) {
    await saveListing({ client: context.getUser('member').client, path });
  }
  await updateListing({ client, path, body: { priceKrw: listing.priceKrw } });
  await setListingStatus({ client, path, body: { status: listing.status as ListingStatus } });

  const listedAt = getTimeHoursAgo(listing.listedHoursAgo);
  await backdateNotifications(context, path.id, listedAt);
  await database.query('UPDATE listings SET created_at = $2 WHERE id = $1', [path.id, listedAt]);
  await database.query(
    'INSERT INTO listing_saves (listing_id, user_id) SELECT $1, unnest($2::uuid[])',
    [path.id, context.sampleBackgroundMembers(listing.backgroundSaveCount)],
  );
}

/** Marks the listing "Won on Twofold" if its seller has received that collab as a prize. */
async function createSeedListing(context: SeedContext, listing: ListingSeed): Promise<string> {
  const { collabKey, title, size, description, area } = listing;
  const seller = context.getUser(listing.sellerKey);
  const { client } = seller;
  const collabId = context.getId('collab', collabKey);
  const { data: collab } = await getCollab({ client, path: { id: collabId } });
  const { data: prizes } = await listListablePrizes({ client });
  const { data } = await createListing({
    client,
    body: {
      title,
      size,
      description,
      area,
      collabId,
      categoryId: collab.categoryId,
      condition: listing.condition as ListingCondition,
      priceKrw: listing.previousPriceKrw ?? listing.priceKrw,
      photoUrls: await Promise.all(
        listArtworkNames(listing).map((name) => uploadArtwork(seller, name)),
      ),
      claimId: prizes.items.find((prize) => prize.collab?.id === collabId)?.claimId,
    },
  });
  return data.id;
}

/** Rotates the collab's artwork, so that its listings have different covers. */
function listArtworkNames(listing: ListingSeed): string[] {
  const { collabKey } = listing;
  const names = [
    `listings/${collabKey}.webp`,
    `collabs/${collabKey}-2.webp`,
    `collabs/${collabKey}-1.webp`,
  ];
  const offset =
    listings.filter((other) => other.collabKey === collabKey).indexOf(listing) % names.length;
  return [...names.slice(offset), ...names.slice(0, offset)].slice(0, 2);
}

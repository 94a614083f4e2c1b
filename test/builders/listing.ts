import type { Listing, ListingAlert } from '@/api/generated/types.gen';

import { buildCollab, sneakersCategory } from './catalog';
import { buildId } from './id';
import { buildImage } from './image';
import { buildTrustProfile } from './trade';

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const { id = buildId(), sellerId = buildId(), collab = null } = overrides;
  return {
    id,
    sellerId,
    seller: buildTrustProfile({ id: sellerId }),
    collab,
    collabId: collab?.id ?? null,
    categoryId: sneakersCategory.id,
    title: 'Tiger High',
    description: 'Worn once. Box included.',
    photos: [buildImage()],
    size: '265',
    condition: 'like_new',
    priceKrw: 248_000,
    previousPriceKrw: null,
    area: 'Mapo-gu',
    status: 'active',
    isHidden: false,
    isSaved: false,
    saveCount: 0,
    isWonOnTwofold: false,
    wonEvent: null,
    claimId: null,
    tradeId: null,
    priceHistory: null,
    threadId: null,
    threadCount: 0,
    createdAt: '2026-01-01T00:00:00Z',
    shareUrl: `http://api.test/share/listing/${id}`,
    ...overrides,
  };
}

export function buildListingAlert(overrides: Partial<ListingAlert> = {}): ListingAlert {
  return {
    id: buildId(),
    collab: buildCollab(),
    size: null,
    maxPriceKrw: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

import type { EventDetail, ManagedClaim, ManagedEvent } from '@/api/generated/types.gen';

import { buildBrand } from './catalog';
import { buildId } from './id';
import { buildImage } from './image';

/** Has the fields of every event response. */
export type TestEvent = EventDetail & ManagedEvent;

/** By default an open event without entries. */
export function buildEvent(overrides: Partial<TestEvent> = {}): TestEvent {
  const id = buildId();
  const { brand = buildBrand() } = overrides;
  return {
    id,
    title: 'Moon Runner raffle',
    rules: 'One entry per person.',
    brand,
    brandId: brand.id,
    collab: null,
    collabId: null,
    cover: buildImage(),
    coverUrl: null,
    state: 'open',
    dday: 'D-3',
    serverTime: new Date().toISOString(),
    createdAt: '2026-01-01T00:00:00Z',
    startsAt: '2026-01-02T01:00:00Z',
    endsAt: '2099-01-13T14:59:00Z',
    announceAt: '2099-01-14T02:00:00Z',
    cancelledAt: null,
    cancellationReason: null,
    drawnAt: null,
    winnerCount: 2,
    entryCount: 0,
    sizes: [],
    minAccountAgeDays: 0,
    prizeKind: 'gift',
    priceKrw: null,
    checkoutUrl: null,
    fulfillmentMethod: 'delivery',
    pickupLocation: null,
    pickupHours: null,
    claimPeriodHours: 72,
    fulfillmentPeriodDays: 7,
    organizerName: 'Twofold',
    shareUrl: `http://api.test/share/event/${id}`,
    notices: [],
    seedCommitment: null,
    ticketListHash: null,
    winners: [],
    drawnWinnerCount: 0,
    promotionCount: 0,
    fulfilledCount: 0,
    claimCounts: { pending: 0, claimed: 0, fulfilled: 0, declined: 0, expired: 0, overdue: 0 },
    entry: null,
    entryRestriction: null,
    hasReminder: false,
    hasFrozenTerms: false,
    ...overrides,
  };
}

export function buildManagedClaim(overrides: Partial<ManagedClaim> = {}): ManagedClaim {
  return {
    id: buildId(),
    eventId: buildId(),
    eventTitle: 'Moon Runner raffle',
    winner: { id: buildId(), nickname: 'hyun_fit', avatar: null },
    status: 'claimed',
    size: '265',
    rank: 1,
    isPromotion: false,
    isOverdue: false,
    claimBy: '2099-01-17T02:00:00Z',
    claimedAt: '2026-01-14T03:00:00Z',
    fulfillBy: null,
    fulfilledAt: null,
    delivery: null,
    trackingNumber: null,
    expiryReason: null,
    ...overrides,
  };
}

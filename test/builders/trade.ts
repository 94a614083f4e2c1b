import { addHours } from 'date-fns/addHours';

import type {
  PriceHistory,
  Review,
  ReviewReply,
  Trade,
  TrustProfile,
} from '@/api/generated/types.gen';

import { buildId } from './id';
import { buildImage } from './image';

export function buildTrustProfile(overrides: Partial<TrustProfile> = {}): TrustProfile {
  return {
    id: buildId(),
    nickname: 'jun.archive',
    avatar: null,
    trustScore: 4.9,
    ratingCount: 20,
    tradeCount: 23,
    tradePartnerCount: 21,
    createdAt: '2024-03-01T00:00:00Z',
    ...overrides,
  };
}

export function buildTrade(overrides: Partial<Trade> = {}): Trade {
  const sellerId = buildId();
  return {
    id: buildId(),
    listingId: buildId(),
    isListingAvailable: true,
    threadId: buildId(),
    buyerId: buildId(),
    sellerId,
    role: 'buyer',
    partner: { id: sellerId, nickname: 'jun.archive', avatar: null },
    title: 'Tiger High',
    photo: buildImage(),
    size: '265',
    condition: 'like_new',
    priceKrw: 248_000,
    completedAt: addHours(Date.now(), -1).toISOString(),
    reviewDeadline: addHours(Date.now(), 14 * 24 - 1).toISOString(),
    reviewState: 'pending',
    writtenReview: null,
    receivedReview: null,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  const fromUserId = buildId();
  return {
    id: buildId(),
    listingId: buildId(),
    listingTitle: 'Tiger High',
    fromUserId,
    toUserId: buildId(),
    author: { id: fromUserId, nickname: 'yuna.k', avatar: null },
    authorRole: 'buyer',
    rating: 5,
    comment: 'On time and easy to talk to.',
    reply: null,
    isHidden: false,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}

export function buildReviewReply(overrides: Partial<ReviewReply> = {}): ReviewReply {
  return {
    id: buildId(),
    body: 'Thanks!',
    isHidden: false,
    createdAt: '2026-01-02T00:00:00Z',
    ...overrides,
  };
}

export function buildPriceHistory(overrides: Partial<PriceHistory> = {}): PriceHistory {
  return {
    retailPriceKrw: 239_000,
    tradeCount: 3,
    medianPriceKrw: 250_000,
    points: [270_000, 240_000, 250_000].map((priceKrw) => ({
      priceKrw,
      size: '265',
      condition: 'new',
      completedAt: '2024-03-01T00:00:00Z',
    })),
    ...overrides,
  };
}

import type { Review, Trade } from '@/api/generated/types.gen';

import {
  buildPriceHistory,
  buildReview,
  buildReviewReply,
  buildTrustProfile,
} from '../../builders/trade';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

export const tradeState = defineState(() => ({
  trades: [] as Trade[],
  reviews: [] as Review[],
  priceHistory: buildPriceHistory({ tradeCount: 0, medianPriceKrw: null, points: [] }),
}));

export const handlers: Handlers = {
  listMyTrades: ({ query }) =>
    buildPage(
      tradeState.trades.filter((trade) => !query.role || trade.role === query.role),
      query.page,
    ),
  getTrade: ({ path }) => findById(tradeState.trades, path.id),
  getPriceHistory: () => tradeState.priceHistory,
  createReview: ({ body }) => buildReview(body),
  replyToReview: ({ path, body }) =>
    Object.assign(findById(tradeState.reviews, path.id), { reply: buildReviewReply(body) }),
  listUserReviews: ({ path, query }) => {
    const { reviews } = tradeState;
    return {
      ...buildPage(
        reviews.filter((review) => review.rating <= (query.maxRating ?? 5)),
        query.page,
      ),
      user: buildTrustProfile({ id: path.id, ratingCount: reviews.length }),
      ratingCounts: [1, 2, 3, 4, 5].map(
        (rating) => reviews.filter((review) => review.rating === rating).length,
      ),
    };
  },
};

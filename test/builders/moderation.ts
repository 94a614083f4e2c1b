import type { ModerationCase, Restriction } from '@/api/generated/types.gen';

import { buildId } from './id';

const createdAt = '2026-01-05T02:00:00Z';

export function buildRestriction(overrides: Partial<Restriction> = {}): Restriction {
  return {
    id: buildId(),
    kind: 'hidden',
    reason: 'No advertising.',
    reportReason: null,
    appeal: null,
    createdAt,
    ...overrides,
  };
}

export function buildCase(overrides: Partial<ModerationCase> = {}): ModerationCase {
  return {
    targetType: 'post',
    targetId: buildId(),
    status: 'visible',
    owner: { id: buildId(), nickname: 'daily.deal', avatar: null },
    isOwnerSuspended: false,
    isOwnCase: false,
    content: {
      title: null,
      text: 'Everything 70% off',
      priceKrw: null,
      rating: null,
      images: [],
      context: [],
    },
    editedContent: null,
    earlierContents: [],
    openReportCount: 1,
    reports: [
      { id: buildId(), reason: 'spam', details: null, matchedTerms: [], state: 'open', createdAt },
    ],
    restrictions: [],
    openedAt: createdAt,
    ownerHistory: {
      joinedAt: createdAt,
      trustScore: null,
      tradeCount: 0,
      reportCount: 1,
      violationCount: 0,
      actions: [],
    },
    availableActions: ['hide', 'dismiss', 'suspend'],
    ...overrides,
  };
}

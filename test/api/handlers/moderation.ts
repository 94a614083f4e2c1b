import type { ModerationCase } from '@/api/generated/types.gen';

import { buildId } from '../../builders/id';
import { buildRestriction } from '../../builders/moderation';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';

const createdAt = '2026-01-06T02:00:00Z';

export const moderationState = defineState(() => ({
  cases: [] as ModerationCase[],
  restriction: buildRestriction(),
  reportedIds: new Set<string>(),
}));

export const handlers: Handlers = {
  createReport: ({ body }) => {
    moderationState.reportedIds.add(body.targetId);
    return { ...body, id: buildId(), reporterId: buildId(), state: 'open', createdAt };
  },
  getTradeDispute: ({ path }) => {
    const isDisputed = moderationState.reportedIds.has(path.id);
    return {
      state: isDisputed ? 'open' : null,
      canDispute: !isDisputed,
      deadline: '2026-01-20T02:00:00Z',
    };
  },
  getRestriction: () => moderationState.restriction,
  createAppeal: ({ body }) => ({
    ...moderationState.restriction,
    appeal: { ...body, state: 'pending', response: null, createdAt },
  }),
  listModerationQueue: ({ query }) => buildPage(moderationState.cases, query.page),
  countModerationQueue: () => ({ reports: moderationState.cases.length, disputes: 0, appeals: 0 }),
  createModerationAction: ({ body }) => ({
    ...body,
    id: buildId(),
    owner: null,
    moderator: null,
    createdAt,
  }),
};

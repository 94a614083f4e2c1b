import type { Profile } from '@/api/generated/types.gen';

import { buildProfile } from '../../builders/profile';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';
import { sessionState } from './session';

export const profileState = defineState(() => ({ profiles: [] as Profile[] }));

export const handlers: Handlers = {
  getProfile: ({ path }) => {
    const { account } = sessionState;
    const ownProfile = buildProfile({ ...account, nickname: account.nickname ?? '' });
    return findById([...profileState.profiles, ownProfile], path.id);
  },
  listFollowers: () => buildPage([]),
  listFollowedUsers: () => buildPage([]),
  listMyLikes: () => buildPage([]),
  listSuggestedUsers: () => buildPage([]),
};

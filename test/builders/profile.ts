import type { Profile } from '@/api/generated/types.gen';

import { buildTrustProfile } from './trade';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  const trustProfile = buildTrustProfile({ nickname: 'mina' });
  return {
    ...trustProfile,
    bio: null,
    postCount: 0,
    followerCount: 0,
    followingCount: 0,
    isFollowing: false,
    followsViewer: false,
    isHidden: false,
    shareUrl: `https://twofold.example/share/user/${trustProfile.id}`,
    ...overrides,
  };
}

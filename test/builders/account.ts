import type { Account } from '@/api/generated/types.gen';

import { buildId } from './id';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: buildId(),
    email: 'member@example.com',
    nickname: 'member',
    avatar: null,
    bio: null,
    language: 'en',
    roles: [],
    brandId: null,
    brand: null,
    isRegistered: true,
    status: 'active',
    suspensionReason: null,
    trustScore: null,
    tradeCount: 0,
    followerCount: 0,
    followingCount: 0,
    createdAt: '2026-03-02T00:00:00Z',
    ...overrides,
  };
}

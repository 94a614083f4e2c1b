import type { AccountSeed } from './accounts';

/** The parties of the seeded cases. */
export const caseMembers: AccountSeed[] = [
  { key: 'reseller', nickname: 'kicks.outlet', bio: 'Every drop, every size, below retail.' },
  { key: 'promoter', nickname: 'daily.deal', bio: 'New markdowns every night.' },
  { key: 'disputer', nickname: 'mapo.walker' },
  { key: 'suspended', nickname: 'raffle.agent', bio: '래플 대리 응모, 건당 5천 원' },
];

export const terms = [
  'replica',
  'gift card',
  'wire transfer',
  '미러급',
  '선입금',
  '상품권 결제',
  '오픈채팅',
];

import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {
  title: '마이페이지',
  trades: '거래',
  followers: '팔로워',
  following: '팔로잉',
  newMember: '신규',
  trust_one: '{{score}} · 거래 {{count, number}}회',
  trust_other: '{{score}} · 거래 {{count, number}}회',
  discover: '브랜드 둘러보기',
  notifications: '알림',
  settings: '설정',
};

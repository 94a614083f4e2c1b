import type { Translation } from '@/i18n/types';

export const follows: Translation<'follows'> = {
  follow: '팔로우',
  following: '팔로잉',
  followName: '{{name}} 팔로우',
  followingName: '{{name}} 팔로잉',
  followerCount_one: '팔로워 {{count, compact}}',
  followerCount_other: '팔로워 {{count, compact}}',
};

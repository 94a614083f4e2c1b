import type { Translation } from '@/i18n/types';

export const feed: Translation<'feed'> = {
  collabs: '콜라보',
  following: '팔로잉',
  discover: '둘러보기',
  noCollabs: {
    title: '첫 콜라보를 준비 중이에요',
    message: '브랜드를 미리 팔로우하면 공개되는 순간 알려 드려요.',
  },
  noFollows: {
    title: '브랜드를 팔로우하고\n발매 소식을 받아 보세요',
    message: '새 콜라보가 공개되면 바로 알려 드려요.',
  },
  noUpdates: {
    title: '아직 새 소식이 없어요',
    message: '콜라보가 공개되면 바로 알려 드릴게요. 그동안 다른 브랜드도 둘러보세요.',
  },
};

import type { Translation } from '@/i18n/types';

export const likes: Translation<'likes'> = {
  like: '{{name}} 좋아요',
  unlike: '{{name}} 좋아요 취소',
  count_one: '좋아요 {{count, compact}}',
  count_other: '좋아요 {{count, compact}}',
};

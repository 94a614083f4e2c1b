import { listFollowingFeedInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { FeedItem } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

export function useFollowingFeed(): CursorList<FeedItem> {
  return useCursorList({ ...listFollowingFeedInfiniteOptions(), meta: { persist: true } });
}

import { listSuggestedUsersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { SuggestedUser } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

/** Each visit refetches, because every follow changes the suggestions. */
export function useSuggestedUserList(): CursorList<SuggestedUser> {
  return useCursorList({
    ...listSuggestedUsersInfiniteOptions(),
    staleTime: 0,
    meta: { persist: true },
  });
}

import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getCollabOptions,
  listCollabsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import type { Collab, CollabCard, ListCollabsData } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';

export function useCollabQuery(id: string): UseQueryResult<Collab> {
  return useQuery({ ...getCollabOptions({ path: { id } }), meta: { persist: true } });
}

/** Published collabs, newest first. The previous results stay while those of a new `filter` load. */
export function useCollabList(filter: ListCollabsData['query'] = {}): CursorList<CollabCard> {
  return useCursorList({
    ...listCollabsInfiniteOptions({ query: filter }),
    placeholderData: keepPreviousData,
    meta: { persist: !filter.q },
  });
}

import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createThreadMutation,
  getThreadOptions,
  getThreadQueryKey,
  getUnreadMessageCountOptions,
  getUnreadMessageCountQueryKey,
  listMessagesQueryKey,
  listThreadsInfiniteOptions,
  listThreadsQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { listThreads, type Options } from '@/api/generated/sdk.gen';
import type { CreateThreadData, Listing, ListThreadsData, Thread } from '@/api/generated/types.gen';
import { patchEntity } from '@/query/entities';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useThreadList(query: ListThreadsData['query']): CursorList<Thread> {
  return useCursorList({ ...listThreadsInfiniteOptions({ query }), meta: { persist: true } });
}

/** No event reports a block or a hidden listing, so each visit refetches. */
export function useThreadQuery(id: string): UseQueryResult<Thread> {
  return useQuery({ ...getThreadOptions({ path: { id } }), staleTime: 0, meta: { persist: true } });
}

export function useUnreadMessageCount(): number {
  return useQuery({ ...getUnreadMessageCountOptions(), meta: { persist: true } }).data?.count ?? 0;
}

/** Resolves with true when the request fails, so that the BuyerPickerSheet opens and offers a retry. */
export function hasChattingBuyers(listingId: string): Promise<boolean> {
  return listThreads({ query: { listingId } }).then(
    ({ data }) => data.items.length > 0,
    () => true,
  );
}

export function cacheThread(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData(getThreadQueryKey({ path: { id: thread.id } }), thread);
}

export function refreshThread(queryClient: QueryClient, id: string): void {
  void queryClient.invalidateQueries({ queryKey: getThreadQueryKey({ path: { id } }) });
}

/** Refetches the loaded pages of a thread's messages, unless they are being fetched. */
export function refreshMessages(queryClient: QueryClient, id: string): void {
  const queryKey = listMessagesQueryKey({ path: { id } });
  void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Refetches the thread lists and the unread count. */
export function refreshThreadLists(queryClient: QueryClient): void {
  for (const queryKey of [listThreadsQueryKey(), getUnreadMessageCountQueryKey()]) {
    // An invalidation alone would reuse a first request that started before the change.
    void queryClient
      .cancelQueries({ queryKey })
      .then(() => queryClient.invalidateQueries({ queryKey }));
  }
}

export function useCreateThreadMutation(): WriteMutation<Thread, Options<CreateThreadData>> {
  const queryClient = useQueryClient();
  return useWriteMutation({
    ...createThreadMutation(),
    invalidates: [listThreadsQueryKey()],
    onSuccess: (thread) => {
      cacheThread(queryClient, thread);
      patchEntity<Listing>(queryClient, thread.listingId, { threadId: thread.id });
    },
  });
}

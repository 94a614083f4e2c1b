import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getUnreadNotificationCountOptions,
  listNotificationPreferencesOptions,
  listNotificationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { markNotificationsRead } from '@/api/generated/sdk.gen';
import type {
  ListNotificationPreferencesResponse,
  ListNotificationsResponse,
  NotificationKind,
  NotificationSelection,
} from '@/api/generated/types.gen';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

const MARK_READ_MUTATION_KEY = ['markNotificationsRead'];

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({ ...getUnreadNotificationCountOptions(), meta: { persist: true } });
  return data?.count ?? 0;
}

export function usePreferencesQuery(): UseQueryResult<ListNotificationPreferencesResponse> {
  return useQuery({ ...listNotificationPreferencesOptions(), meta: { persist: true } });
}

/** Reads the cached preferences. No kind is muted until they have loaded. */
export function isKindMuted(queryClient: QueryClient, kind: NotificationKind): boolean {
  const preferences = queryClient.getQueryData(listNotificationPreferencesOptions().queryKey);
  return preferences?.items.find((item) => item.kind === kind)?.enabled === false;
}

function invalidateNotifications(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() });
  void queryClient.invalidateQueries({ queryKey: getUnreadNotificationCountOptions().queryKey });
}

/**
 * Reloads the list and the unread count. A pending mark-read reloads them when it settles instead,
 * so that no response overwrites its optimistic update.
 */
export function refreshNotifications(queryClient: QueryClient): void {
  if (queryClient.isMutating({ mutationKey: MARK_READ_MUTATION_KEY }) > 0) return;
  invalidateNotifications(queryClient);
}

type NotificationPages = InfiniteData<ListNotificationsResponse>;

function markPagesRead(data: NotificationPages, { ids }: NotificationSelection): NotificationPages {
  const readAt = new Date().toISOString();
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      item.readAt === null && (!ids || ids.includes(item.id)) ? { ...item, readAt } : item,
    ),
  }));
  return { ...data, pages };
}

/** Marks the selected notifications read at once, and restores them if the request fails. */
export function useMarkReadMutation({
  showsError,
}: {
  showsError: boolean;
}): WriteMutation<unknown, NotificationSelection> {
  const queryClient = useQueryClient();
  const queryKey = listNotificationsInfiniteQueryKey();
  return useWriteMutation({
    mutationKey: MARK_READ_MUTATION_KEY,
    mutationFn: (selection: NotificationSelection) => markNotificationsRead({ body: selection }),
    showsError,
    async onMutate(selection) {
      await queryClient.cancelQueries({ queryKey });
      const previousPages = queryClient.getQueryData<NotificationPages>(queryKey);
      queryClient.setQueryData(queryKey, previousPages && markPagesRead(previousPages, selection));
      return previousPages;
    },
    onError: (_error, _selection, previousPages) =>
      queryClient.setQueryData(queryKey, previousPages),
    onSettled: () => invalidateNotifications(queryClient),
  });
}

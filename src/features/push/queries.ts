import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import {
  getUnreadNotificationCountOptions,
  listNotificationsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';
import { markNotificationsRead } from '@/api/generated/sdk.gen';
import type { ListNotificationsResponse, NotificationSelection } from '@/api/generated/types.gen';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({ ...getUnreadNotificationCountOptions(), meta: { persist: true } });
  return data?.count ?? 0;
}

/** Reloads the list and the unread count. */
export function refreshNotifications(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: listNotificationsInfiniteQueryKey() });
  void queryClient.invalidateQueries({ queryKey: getUnreadNotificationCountOptions().queryKey });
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
    mutationFn: (selection: NotificationSelection) => markNotificationsRead({ body: selection }),
    showsError,
    onMutate(selection) {
      const previousPages = queryClient.getQueryData<NotificationPages>(queryKey);
      queryClient.setQueryData(queryKey, previousPages && markPagesRead(previousPages, selection));
      return previousPages;
    },
    onError: (_error, _selection, previousPages) =>
      queryClient.setQueryData(queryKey, previousPages),
    onSettled: () => refreshNotifications(queryClient),
  });
}

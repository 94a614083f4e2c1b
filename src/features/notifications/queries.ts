import { useQueryClient } from '@tanstack/react-query';

import {
  listNotificationPreferencesOptions,
  listNotificationsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { setNotificationPreference } from '@/api/generated/sdk.gen';
import type { Notification, NotificationPreference } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

export function useNotificationList(): CursorList<Notification> {
  return useCursorList({ ...listNotificationsInfiniteOptions(), meta: { persist: true } });
}

/** Applies a toggle at once, and reverts it if the request fails. */
export function usePreferenceMutation(): WriteMutation<unknown, NotificationPreference> {
  const queryClient = useQueryClient();

  function cachePreference(preference: NotificationPreference): void {
    queryClient.setQueryData(
      listNotificationPreferencesOptions().queryKey,
      (page) =>
        page && {
          ...page,
          items: page.items.map((item) => (item.kind === preference.kind ? preference : item)),
        },
    );
  }

  return useWriteMutation({
    mutationFn: ({ kind, enabled }: NotificationPreference) =>
      setNotificationPreference({ path: { kind }, body: { enabled } }),
    // Mutations of one scope run in order, so the last toggle wins on the server too.
    scope: { id: 'notificationPreferences' },
    onMutate: cachePreference,
    onError: (_error, { kind, enabled }) => cachePreference({ kind, enabled: !enabled }),
  });
}

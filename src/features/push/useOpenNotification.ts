import { router, usePathname } from 'expo-router';

import type { NotificationReference, TargetType } from '@/api/generated/types.gen';
import { dismissOverlays } from '@/components/ui/overlayDismissal';
import { isReminderId } from '@/features/push/deviceReminders';
import { useMarkReadMutation } from '@/features/push/queries';

const TARGET_ROUTES: Record<TargetType, string> = {
  user: '/users/[id]',
  brand: '/brands/[id]',
  collab: '/collabs/[id]',
  event: '/events/[id]',
  post: '/posts/[id]',
  listing: '/listings/[id]',
  thread: '/threads/[id]',
  article: '/articles/[id]',
  trade: '/trades/[id]',
  hidden_content: '/hidden-content/[id]',
  // A comment has no screen; notifications about one target its post.
  comment: '/notifications',
  // Notifications about a message target its thread.
  message: '/threads',
};

/** A target type that a later server version adds opens the list. */
export function getTargetPath({ targetType, targetId }: NotificationReference): string {
  return (TARGET_ROUTES[targetType] ?? '/notifications').replace('[id]', targetId);
}

/** Returns a function that opens a notification's target and marks the notification read. */
export function useOpenNotification(): (reference: NotificationReference) => void {
  const pathname = usePathname();
  const { mutate: markRead } = useMarkReadMutation({ showsError: false });
  return (reference) => {
    const targetPath = getTargetPath(reference);
    if (targetPath !== pathname) {
      dismissOverlays();
      router.push(targetPath);
    }
    if (!isReminderId(reference.id)) markRead({ ids: [reference.id] });
  };
}

import { useQueryClient } from '@tanstack/react-query';

import type { ListingSummary, Message } from '@/api/generated/types.gen';
import {
  cacheThread,
  refreshMessages,
  refreshThread,
  refreshThreadLists,
} from '@/features/chat/queries';
import { patchEntity } from '@/query/entities';
import { useSocketConnect, useSocketEvent } from '@/realtime/hooks';

/** Keeps the cached threads, messages, listings and the unread count current on every screen. */
export function ChatHost(): null {
  const queryClient = useQueryClient();
  useSocketEvent('thread:update', (thread) => {
    cacheThread(queryClient, thread);
    if (thread.listing) {
      const { id, status, priceKrw } = thread.listing;
      patchEntity<ListingSummary>(queryClient, id, { status, priceKrw });
    }
    refreshThreadLists(queryClient);
  });
  useSocketEvent('message:update', (message) =>
    patchEntity<Message>(queryClient, message.id, message),
  );
  useSocketEvent('notification:new', ({ kind, targetType, targetId }) => {
    const isPartnerSuspended = kind === 'moderation' && targetType === 'thread';
    if (!isPartnerSuspended) return;
    refreshThread(queryClient, targetId);
    refreshMessages(queryClient, targetId);
    refreshThreadLists(queryClient);
  });
  useSocketConnect(() => refreshThreadLists(queryClient));
  return null;
}

import { useQueryClient } from '@tanstack/react-query';

import type { ListingSummary, Message } from '@/api/generated/types.gen';
import { cacheThread, refreshThreadLists } from '@/features/chat/queries';
import { patchEntity } from '@/query/entities';
import { useSocketConnect, useSocketEvent } from '@/realtime/hooks';

/** Keeps the cached threads, messages, listings and the unread count current on every screen. */
export function ChatHost(): null {
  const queryClient = useQueryClient();
  useSocketEvent('thread:update', (thread) => {
    const { id, status, priceKrw } = thread.listing;
    cacheThread(queryClient, thread);
    patchEntity<ListingSummary>(queryClient, id, { status, priceKrw });
    refreshThreadLists(queryClient);
  });
  useSocketEvent('message:update', (message) =>
    patchEntity<Message>(queryClient, message.id, message),
  );
  useSocketConnect(() => refreshThreadLists(queryClient));
  return null;
}

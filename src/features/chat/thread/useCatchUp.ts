import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listMessages } from '@/api/generated/sdk.gen';
import type { Message, Thread } from '@/api/generated/types.gen';
import { refreshMessages, refreshThread } from '@/features/chat/queries';
import type { ThreadMessages } from '@/features/chat/thread/useMessages';
import { useSocketConnect, useSocketRequest } from '@/realtime/hooks';

const RETRY_COUNT = 3;

async function listMessagesAfter(threadId: string, afterSequence: number): Promise<Message[]> {
  const messages: Message[] = [];
  let page: string | undefined;
  do {
    const { data } = await listMessages({ path: { id: threadId }, query: { afterSequence, page } });
    messages.push(...data.items);
    page = data.nextCursor ?? undefined;
  } while (page);
  return messages;
}

/**
 * Joins the thread, then fetches the messages after the last contiguous sequence. As a query, this
 * also runs on foreground; a connection and a gap invalidate it.
 */
export function useCatchUp(thread: Thread, messages: ThreadMessages): void {
  const queryClient = useQueryClient();
  const sendRequest = useSocketRequest();
  const { items, contiguousSequence, addMessages } = messages;
  const queryKey = ['thread-catch-up', thread.id];

  async function catchUp(afterSequence: number): Promise<number> {
    const { lastSequence } = await sendRequest('thread:join', { threadId: thread.id });
    if (lastSequence > afterSequence)
      addMessages(await listMessagesAfter(thread.id, afterSequence));
    return lastSequence;
  }

  useQuery({
    queryKey,
    queryFn: contiguousSequence === undefined ? skipToken : () => catchUp(contiguousSequence),
    // An invalidation restarts a running query only when it has data.
    initialData: 0,
    staleTime: 0,
    gcTime: 0,
    retry: RETRY_COUNT,
  });

  const restartCatchUp = (): void => void queryClient.invalidateQueries({ queryKey });
  useSocketConnect(() => {
    restartCatchUp();
    refreshThread(queryClient, thread.id);
    // A loaded message may have been hidden or restored during the disconnection.
    refreshMessages(queryClient, thread.id);
  });

  const lastKnownSequence = Math.max(thread.lastSequence, items[0]?.sequence ?? 0);
  const closeGap = useEffectEvent((sequence: number) => {
    if (contiguousSequence !== undefined && sequence > contiguousSequence) restartCatchUp();
  });
  useEffect(() => closeGap(lastKnownSequence), [lastKnownSequence]);
}

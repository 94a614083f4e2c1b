import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { listMessagesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { Message } from '@/api/generated/types.gen';
import { useCursorList, type CursorList } from '@/query/useCursorList';
import { useSocketEvent } from '@/realtime/hooks';

export interface ThreadMessages {
  history: CursorList<Message>;
  /** Every known message, newest first. */
  items: Message[];
  /** The highest sequence before the first gap. Undefined until the history has loaded. */
  contiguousSequence: number | undefined;
  /** Accepts duplicates and any order. */
  addMessages: (messages: Message[]) => void;
}

/** The distinct messages after `sequence`, newest first. */
function selectMessagesAfter(sequence: number, messages: Message[]): Message[] {
  const distinctMessages = new Map(messages.map((message) => [message.sequence, message]));
  return [...distinctMessages.values()]
    .filter((message) => message.sequence > sequence)
    .sort((first, second) => second.sequence - first.sequence);
}

/**
 * Joins the paged history with the messages that arrived after it. They are cached apart, so that
 * the response to a page request cannot overwrite a message that arrived meanwhile.
 */
export function useMessages(threadId: string): ThreadMessages {
  const queryClient = useQueryClient();
  const history = useCursorList({
    ...listMessagesInfiniteOptions({ path: { id: threadId } }),
    // While the thread is open, useCatchUp fetches only what is missing.
    staleTime: Infinity,
    refetchOnMount: 'always',
    meta: { persist: true },
  });
  const queryKey = ['live-messages', threadId];
  const liveQuery = useQuery<Message[]>({ queryKey, queryFn: skipToken, meta: { persist: true } });
  const historySequence = history.items[0]?.sequence ?? 0;
  const liveMessages = selectMessagesAfter(historySequence, liveQuery.data ?? []);
  const contiguousSequence = liveMessages.reduceRight(
    (previous, { sequence }) => (sequence === previous + 1 ? sequence : previous),
    historySequence,
  );

  function addMessages(messages: Message[]): void {
    queryClient.setQueryData<Message[]>(queryKey, (cached = []) =>
      selectMessagesAfter(historySequence, [...cached, ...messages]),
    );
  }

  useSocketEvent('message:new', (message) => {
    if (message.threadId === threadId) addMessages([message]);
  });

  return {
    history,
    items: [...liveMessages, ...history.items],
    contiguousSequence: history.query.data && contiguousSequence,
    addMessages,
  };
}

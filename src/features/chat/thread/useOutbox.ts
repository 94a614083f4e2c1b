import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';

import { toApiError } from '@/api/errors';
import type { Message } from '@/api/generated/types.gen';
import { uploadImage } from '@/api/uploadImage';
import type { DraftPhoto } from '@/components/photos/formPhoto';
import { showToast } from '@/components/ui/Toast';
import { refreshThread } from '@/features/chat/queries';
import type { ThreadMessages } from '@/features/chat/thread/useMessages';
import { getDraftKey } from '@/query/draftStorage';
import { parseStoredJson } from '@/query/userStorage';
import { useStoredValue, useUserStorage } from '@/query/useStoredValue';
import { useWriteMutation } from '@/query/useWriteMutation';
import { useSocketRequest } from '@/realtime/hooks';
import { useServices } from '@/services/ServicesContext';

const SEND_MUTATION_KEY = ['send-message'];

interface MessageContent {
  text?: string;
  photo?: DraftPhoto;
}

export interface OutgoingMessage extends MessageContent {
  clientMessageId: string;
}

export interface Outbox {
  /** The unacknowledged messages, newest first. */
  items: OutgoingMessage[];
  /** The `clientMessageId` of each message in flight. Every other item has failed. */
  sendingIds: string[];
  sendMessage: (content: MessageContent) => void;
  retryMessage: (message: OutgoingMessage) => void;
  removeMessage: (message: OutgoingMessage) => void;
}

/** Returns a function that uploads a message's photo, sends it and resolves with the stored message. */
function useMessageDelivery(threadId: string): (message: OutgoingMessage) => Promise<Message> {
  const { photoFiles } = useServices();
  const sendRequest = useSocketRequest();
  return async ({ clientMessageId, text, photo }) => {
    const image = photo && (await uploadImage(photoFiles, photo.fileName, { purpose: 'chat' }));
    return sendRequest('message:send', { threadId, clientMessageId, text, imageUrl: image?.url });
  };
}

/** Keeps each message on the device until the server has it. Only `retryMessage` sends one again. */
export function useOutbox(threadId: string, messages: ThreadMessages): Outbox {
  const queryClient = useQueryClient();
  const storage = useUserStorage();
  const storageKey = getDraftKey(`outbox:${threadId}`);
  const [storedItems, setStoredItems] = useStoredValue<OutgoingMessage[]>(storageKey, []);

  /** Unlike `storedItems`, it includes the changes since the last render. */
  function readItems(): OutgoingMessage[] {
    return parseStoredJson<OutgoingMessage[]>(storage.getItem(storageKey)) ?? [];
  }

  function removeMessage({ clientMessageId }: OutgoingMessage): void {
    setStoredItems(readItems().filter((item) => item.clientMessageId !== clientMessageId));
  }

  const { mutate } = useWriteMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: useMessageDelivery(threadId),
    showsError: false,
    onSuccess: (message, outgoingMessage) => {
      messages.addMessages([message]);
      removeMessage(outgoingMessage);
    },
    onError: (error) => {
      const { isOffline, message } = toApiError(error);
      if (isOffline) return;
      showToast({ message, tone: 'danger' });
      refreshThread(queryClient, threadId);
    },
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as OutgoingMessage).clientMessageId,
  });

  // A message whose acknowledgement was lost arrives as an event or with a page.
  const deliveredIds = new Set(messages.items.map((message) => message.clientMessageId));
  const items = storedItems.filter((item) => !deliveredIds.has(item.clientMessageId));
  const deliveredItems = storedItems.filter((item) => deliveredIds.has(item.clientMessageId));
  const removeDeliveredItems = useEffectEvent(() => deliveredItems.forEach(removeMessage));
  useEffect(() => removeDeliveredItems(), [deliveredItems.length]);

  return {
    items,
    sendingIds,
    sendMessage: (content) => {
      const message = { ...content, clientMessageId: randomUUID() };
      mutate(message);
      setStoredItems([message, ...readItems()]);
    },
    retryMessage: mutate,
    removeMessage,
  };
}

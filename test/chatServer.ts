import type { Message, NewMessage, Thread } from '@/api/generated/types.gen';

import { findById } from './api/findById';
import { chatState } from './api/handlers/chat';
import { buildMessage } from './builders/chat';
import { buildImage } from './builders/image';
import { advanceTime } from './renderApp';
import { socketServer } from './socketServer';

/** Longer than the client's first reconnection delay. */
const RECONNECTION_TIMEOUT_MS = 2000;

/** Adds a message to `thread` and emits nothing. */
export function storeMessage(thread: Thread, fields: Partial<Message>) {
  const message = buildMessage(thread, fields);
  chatState.messages.push(message);
  Object.assign(thread, { lastMessage: message, lastSequence: message.sequence });
  return message;
}

/** Stores a message of the buyer, once for each `clientMessageId`. */
export function storeSentMessage({ threadId, clientMessageId, text = null, imageUrl }: NewMessage) {
  const thread = findById(chatState.threads, threadId);
  const image = imageUrl ? buildImage({ url: imageUrl }) : null;
  return (
    chatState.messages.find((message) => message.clientMessageId === clientMessageId) ??
    storeMessage(thread, { senderId: thread.buyerId, clientMessageId, text, image })
  );
}

/** Makes the socket server acknowledge the chat events from `chatState`. */
export function handleChatEvents() {
  socketServer.on('thread:join', ({ threadId }) => ({
    lastSequence: findById(chatState.threads, threadId).lastSequence,
  }));
  socketServer.on('message:send', storeSentMessage);
  socketServer.on('message:read', ({ sequence }) => ({ readSequence: sequence }));
}

/** Emits each message of `script` as `message:new`; `disconnect` drops the connection until it returns. */
export async function replayEvents(script: (Message | 'disconnect')[]) {
  for (const step of script) {
    if (step === 'disconnect') socketServer.dropConnections();
    else socketServer.emit('message:new', step);
    await advanceTime(step === 'disconnect' ? RECONNECTION_TIMEOUT_MS : 0);
  }
}

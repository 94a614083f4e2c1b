import type { Message, Thread } from '@/api/generated/types.gen';

import { buildThread } from '../../builders/chat';
import { findById } from '../findById';
import { buildPage } from '../buildPage';
import type { Handlers } from '../server';
import { defineState } from '../state';
import { marketState } from './market';
import { sessionState } from './session';

export const chatState = defineState(() => ({
  threads: [] as Thread[],
  /** Oldest first. */
  messages: [] as Message[],
}));

export const handlers: Handlers = {
  createThread: ({ body }) => {
    const listing = findById(marketState.listings, body.listingId);
    const thread = buildThread({ listing, buyerId: sessionState.account.id });
    chatState.threads.unshift(thread);
    return thread;
  },
  listThreads: ({ query: { listingId, page } }) =>
    buildPage(
      chatState.threads.filter((thread) => !listingId || thread.listingId === listingId),
      page,
    ),
  getThread: ({ path }) => findById(chatState.threads, path.id),
  getUnreadMessageCount: () => ({
    count: chatState.threads.reduce((sum, thread) => sum + thread.unreadCount, 0),
  }),
  listMessages: ({ path, query: { afterSequence, page } }) => {
    const messages = chatState.messages.filter((message) => message.threadId === path.id);
    return buildPage(
      afterSequence === undefined ? messages.reverse() : messages.slice(Number(afterSequence)),
      page,
    );
  },
};

import type { Message, Thread } from '@/api/generated/types.gen';

import { buildId } from './id';
import { buildListing } from './listing';

/** An empty thread, as its buyer sees it. */
export function buildThread(overrides: Partial<Thread> = {}): Thread {
  const id = overrides.id ?? buildId();
  const listing = overrides.listing ?? buildListing();
  return {
    id,
    providerChannelId: id,
    listing,
    listingId: listing.id,
    buyerId: buildId(),
    sellerId: listing.sellerId,
    partner: { id: listing.sellerId, nickname: 'jun.archive', avatar: null },
    partnerStatus: 'active',
    isListingAvailable: true,
    isReservedForBuyer: false,
    tradeId: null,
    lastMessage: null,
    lastMessageAt: '2026-01-01T00:00:00Z',
    lastSequence: 0,
    readSequence: 0,
    partnerReadSequence: 0,
    unreadCount: 0,
    ...overrides,
  };
}

/** The partner's next message in `thread`. */
export function buildMessage(thread: Thread, overrides: Partial<Message> = {}): Message {
  return {
    id: buildId(),
    threadId: thread.id,
    sequence: thread.lastSequence + 1,
    senderId: thread.partner?.id ?? thread.sellerId,
    clientMessageId: buildId(),
    text: null,
    image: null,
    systemEvent: null,
    safetyNotice: null,
    isHidden: false,
    createdAt: '2026-01-01T05:02:00Z',
    ...overrides,
  };
}

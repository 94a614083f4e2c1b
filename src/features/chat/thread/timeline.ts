import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Message } from '@/api/generated/types.gen';
import { countKoreaDays } from '@/lib/dates';

const MAX_GROUP_GAP_MINUTES = 5;

export interface TimelineEntry {
  message: Message;
  isOwn: boolean;
  startsDay: boolean;
  /** The last of one sender's consecutive messages, which shows their time. */
  endsGroup: boolean;
  /** Set on the member's last read message, and on their last message while it is unread. */
  receipt: 'read' | 'sent' | null;
}

function isSameDay(older: Message, newer: Message): boolean {
  return countKoreaDays(older.createdAt, newer.createdAt) === 0;
}

function isSameGroup(older: Message, newer: Message): boolean {
  return (
    older.senderId === newer.senderId &&
    differenceInMinutes(newer.createdAt, older.createdAt) < MAX_GROUP_GAP_MINUTES &&
    isSameDay(older, newer)
  );
}

/** `messages` and the result are newest first. */
export function buildTimeline(
  messages: Message[],
  userId: string,
  partnerReadSequence: number,
): TimelineEntry[] {
  const ownMessages = messages.filter((message) => message.senderId === userId);
  const lastReadMessage = ownMessages.find((message) => message.sequence <= partnerReadSequence);

  function getReceipt(message: Message): TimelineEntry['receipt'] {
    if (message === lastReadMessage) return 'read';
    return message === ownMessages[0] ? 'sent' : null;
  }

  return messages.map((message, index) => {
    const newer = messages[index - 1];
    const older = messages[index + 1];
    return {
      message,
      isOwn: message.senderId === userId,
      startsDay: !older || !isSameDay(older, message),
      endsGroup: !newer || !isSameGroup(message, newer),
      receipt: getReceipt(message),
    };
  });
}

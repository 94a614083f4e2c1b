import type { Notification } from '@/api/generated/types.gen';

/** The payload of each event that the server emits. */
export interface ServerEvents {
  'notification:new': Notification;
  'notification:update': Record<string, never>;
}

/** The payload and the acknowledged result of each event that the app emits. */
export interface ClientEvents {
  'thread:join': { payload: { threadId: string }; result: { lastSequence: number } };
}

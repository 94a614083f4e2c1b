import type { Message, NewMessage, Notification, Thread } from '@/api/generated/types.gen';

/** The payload of each event that the server emits. */
export interface ServerEvents {
  'message:new': Message;
  'message:update': Message;
  'thread:update': Thread;
  'notification:new': Notification;
  'notification:update': Record<string, never>;
  /** The server may have failed to emit events, although the socket stayed connected. */
  'sync:required': Record<string, never>;
}

/** The payload and the acknowledged result of each event that the app emits. */
export interface ClientEvents {
  'thread:join': { payload: { threadId: string }; result: { lastSequence: number } };
  'message:send': { payload: NewMessage; result: Message };
  'message:read': {
    payload: { threadId: string; sequence: number };
    result: { readSequence: number };
  };
}

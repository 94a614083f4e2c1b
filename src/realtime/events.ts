/** The payload of each event that the server emits. */
export interface ServerEvents {
  'notification:new': { id: string };
}

/** The payload and the acknowledged result of each event that the app emits. */
export interface ClientEvents {
  'thread:join': { payload: { threadId: string }; result: { lastSequence: number } };
}

import type { Socket } from 'socket.io-client';

/** Returns an array that receives the payload of each `eventName` from now on. */
export function recordEvents<Payload>(socket: Socket, eventName: string): Payload[] {
  const payloads: Payload[] = [];
  socket.on(eventName, (payload: Payload) => payloads.push(payload));
  return payloads;
}

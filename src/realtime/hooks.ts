import { use, useEffect, useEffectEvent } from 'react';

import { ApiError, createOfflineError } from '@/api/errors';
import type { ErrorBody } from '@/api/generated/types.gen';
import type { ClientEvents, ServerEvents } from '@/realtime/events';
import { SocketContext } from '@/realtime/SocketProvider';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

type SendSocketRequest = <Name extends keyof ClientEvents>(
  eventName: Name,
  payload: ClientEvents[Name]['payload'],
) => Promise<ClientEvents[Name]['result']>;

/** Calls `onEvent` for each `eventName` that the server emits while the component is mounted. */
export function useSocketEvent<Name extends keyof ServerEvents>(
  eventName: Name,
  onEvent: (payload: ServerEvents[Name]) => void,
): void {
  const socket = use(SocketContext);
  const handleEvent = useEffectEvent(onEvent);
  useEffect(() => {
    const listener = (payload: ServerEvents[Name]): void => handleEvent(payload);
    socket?.on<string>(eventName, listener);
    return () => void socket?.off<string>(eventName, listener);
  }, [socket, eventName]);
}

/**
 * Calls `onConnect` after every connection, and at mount when the socket is already connected.
 * Events emitted during a disconnection are lost, so `onConnect` fetches what was missed. It also
 * runs when the server has reconnected to its database.
 */
export function useSocketConnect(onConnect: () => void): void {
  const socket = use(SocketContext);
  const handleConnect = useEffectEvent(onConnect);
  useSocketEvent('sync:required', onConnect);
  useEffect(() => {
    const listener = (): void => handleConnect();
    if (socket?.connected) listener();
    socket?.on('connect', listener);
    return () => void socket?.off('connect', listener);
  }, [socket]);
}

/** Returns a function that emits an event and resolves with its result, or rejects with ApiError. */
export function useSocketRequest(): SendSocketRequest {
  const socket = use(SocketContext);
  return async (eventName, payload) => {
    // A disconnected socket would buffer the event and send it later.
    if (!socket?.connected) throw createOfflineError();
    const acknowledgement = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(eventName, payload)
      .catch(() => Promise.reject(createOfflineError()));
    const errorBody: ErrorBody | undefined = acknowledgement?.error;
    if (errorBody) throw new ApiError(errorBody);
    return acknowledgement;
  };
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';

import type { Credentials } from '@/api/credentials';
import type { Language } from '@/lib/language';
import { probeHealth } from '@/query/online';

const INITIAL_BACKOFF_MS = 500;
const MAX_BACKOFF_MS = 30_000;

export function createSocket(socketUrl: string): Socket {
  return io(socketUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: INITIAL_BACKOFF_MS,
    reconnectionDelayMax: MAX_BACKOFF_MS,
  });
}

/**
 * Keeps `socket` connected until the returned function is called. Socket.IO reconnects after a
 * transport failure by itself, but not after the server refuses or ends the connection, which the
 * server does when the token expires.
 */
export function maintainConnection(
  socket: Socket,
  credentials: Credentials,
  language: Language,
): () => void {
  let handshakeToken = credentials.getTokens().accessToken;
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function connectWithFreshToken(): Promise<void> {
    // If the refresh fails, the handshake is refused and schedules the next attempt.
    await Promise.allSettled([credentials.renewAccessToken(handshakeToken)]);
    if (!isStopped) socket.connect();
  }

  function retryIfRefused(): void {
    if (socket.active) return;
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** refusalCount, MAX_BACKOFF_MS);
    refusalCount += 1;
    retryTimer = setTimeout(connectWithFreshToken, delayMs);
  }

  function handleConnect(): void {
    refusalCount = 0;
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    if (reason === 'io server disconnect') retryIfRefused();
    else void probeHealth();
  }

  function skipBackoff(isAvailable: boolean): void {
    if (!isAvailable || socket.connected) return;
    clearTimeout(retryTimer);
    socket.disconnect().connect();
  }

  socket.auth = (sendHandshake) => {
    handshakeToken = credentials.getTokens().accessToken;
    sendHandshake({ token: handshakeToken, language });
  };
  socket.on('connect', handleConnect);
  socket.on('connect_error', retryIfRefused);
  socket.on('disconnect', handleDisconnect);
  const unsubscribeOnline = onlineManager.subscribe(skipBackoff);
  const unsubscribeFocus = focusManager.subscribe(skipBackoff);
  socket.connect();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeOnline();
    unsubscribeFocus();
    socket.off('connect', handleConnect);
    socket.off('connect_error', retryIfRefused);
    socket.off('disconnect', handleDisconnect);
    socket.disconnect();
  };
}

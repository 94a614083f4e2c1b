import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Socket } from 'socket.io-client';

import type { Credentials } from '@/api/credentials';
import { useServerConfigQuery } from '@/api/serverConfig';
import { useLanguage } from '@/i18n/i18n';
import { createSocket, maintainConnection } from '@/realtime/connection';

/** Null until `GET /config` has supplied the socket URL. */
export const SocketContext = createContext<Socket | null>(null);

interface SocketProviderProps {
  credentials: Credentials;
  children: ReactNode;
}

export function SocketProvider({ credentials, children }: SocketProviderProps): ReactElement {
  const socketUrl = useServerConfigQuery().data?.socketUrl;
  const language = useLanguage();
  // A new instance means a new connection, so its identity does not rely on the compiler's cache.
  const socket = useMemo(() => (socketUrl ? createSocket(socketUrl) : null), [socketUrl]);
  useEffect(() => {
    if (socket) return maintainConnection(socket, credentials, language);
  }, [socket, credentials, language]);
  return <SocketContext value={socket}>{children}</SocketContext>;
}

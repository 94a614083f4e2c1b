import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { getAccountQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { SocketContext } from '@/realtime/SocketProvider';

/** Reloads the account when the socket is refused for a suspension, so the route guard applies at once. */
export function SuspensionListener(): null {
  const socket = use(SocketContext);
  const queryClient = useQueryClient();
  useEffect(() => {
    function handleRefusal({ message }: Error): void {
      if (message === 'account_suspended') {
        void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() });
      }
    }
    socket?.on('connect_error', handleRefusal);
    return (): void => void socket?.off('connect_error', handleRefusal);
  }, [socket, queryClient]);
  return null;
}

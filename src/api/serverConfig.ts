import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getConfigQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { getConfig } from '@/api/generated/sdk.gen';
import type { ServerConfig } from '@/api/generated/types.gen';
import { syncServerClock } from '@/api/serverClock';

const RETRY_INTERVAL_MS = 5000;

/** `GET /config`. Each fetch also synchronizes the server clock. */
export function useServerConfigQuery(): UseQueryResult<ServerConfig> {
  return useQuery({
    queryKey: getConfigQueryKey(),
    queryFn: async () => {
      const { data: config } = await getConfig();
      syncServerClock(config.serverTime);
      return config;
    },
    // The socket and the clock depend on this query, and no screen offers a retry.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    // The device clock may have changed in the meantime.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

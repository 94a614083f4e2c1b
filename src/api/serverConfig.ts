import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getConfigQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { getConfig } from '@/api/generated/sdk.gen';
import type { ServerConfig } from '@/api/generated/types.gen';
import { syncServerClock } from '@/api/serverClock';

/** `GET /config`. Each fetch also synchronizes the server clock. */
export function useServerConfigQuery(): UseQueryResult<ServerConfig> {
  return useQuery({
    queryKey: getConfigQueryKey(),
    queryFn: async () => {
      const { data: config } = await getConfig();
      syncServerClock(config.serverTime);
      return config;
    },
    // The monotonic timer stops while the device sleeps.
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
}

import { MutationCache, onlineManager, QueryClient, type QueryKey } from '@tanstack/react-query';

import { createOfflineError, toApiError } from '@/api/errors';

export type WriteEffects = {
  /** Queries to refetch after success. A generated key without arguments matches all its variants. */
  invalidates?: QueryKey[];
  successMessage?: string;
  /** False when the caller shows the failure itself. */
  showsError?: boolean;
};

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` adds the query's first page to the offline cache. */
    queryMeta: { persist?: boolean };
    mutationMeta: WriteEffects;
  }
}

export interface WriteFeedback {
  showSuccess(message: string): void;
  showError(message: string): void;
}

const STALE_TIME_MS = 30_000;
// Garbage collection also removes a query from the offline cache.
const GC_TIME_MS = 24 * 60 * 60 * 1000;

export function createQueryClient({ showSuccess, showError }: WriteFeedback): QueryClient {
  const mutationCache = new MutationCache({
    onMutate() {
      if (!onlineManager.isOnline()) throw createOfflineError();
    },
    onSuccess(_data, _variables, _result, { meta }, { client }) {
      meta?.invalidates?.forEach((queryKey) => void client.invalidateQueries({ queryKey }));
      if (meta?.successMessage) showSuccess(meta.successMessage);
    },
    onError(error, _variables, _result, { meta }) {
      if (meta?.showsError !== false) showError(toApiError(error).message);
    },
  });
  return new QueryClient({
    mutationCache,
    // The default network mode pauses while offline, which would queue writes and leave a pull to
    // refresh spinning. Here a request fails, and a failed query runs again on reconnection.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

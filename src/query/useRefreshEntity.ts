import { useQueryClient } from '@tanstack/react-query';

/**
 * Returns a function that refetches every query with `entityId` among its parameters: the pull to
 * refresh of a screen whose sections load their own data.
 */
export function useRefreshEntity(entityId: string): () => Promise<void> {
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({ predicate: (query) => query.queryHash.includes(entityId) });
}

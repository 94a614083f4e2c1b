import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { toApiError } from '@/api/errors';
import { eraseStoredItem, type UserStorage } from '@/query/userStorage';

type DehydratedQuery = DehydratedState['queries'][number];

const STORAGE_KEY = 'queries';
const MAX_CACHE_BYTES = 1_000_000;
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Drops every page but the first from the data of an infinite query. Other data is unchanged. */
export function keepFirstPage(data: unknown): unknown {
  if (!isInfiniteData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function shouldPersistQuery({ meta, state }: Query): boolean {
  if (!meta?.persist || state.data === undefined) return false;
  const status = state.error && toApiError(state.error).status;
  return status !== 403 && status !== 404;
}

function toStoredQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: keepFirstPage(query.state.data),
      status: 'success',
      isInvalidated: true,
      // A request error holds the Authorization header.
      error: null,
      fetchFailureReason: null,
    },
  };
}

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

/** Serializes the most recently fetched queries that fit in `MAX_CACHE_BYTES`. */
function serializeCache(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  const storedClient = { ...client, clientState: { mutations: [], queries } };
  const candidates = client.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  let totalBytes = countJsonBytes(storedClient);
  for (const query of candidates) {
    const queryBytes = countJsonBytes(query) + ','.length;
    if (totalBytes + queryBytes >= MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify(storedClient);
}

/**
 * Restores the queries marked `meta: { persist: true }` from `storage`, and saves them on every
 * change. Resolves with a function that stops saving. An app update discards the cache.
 */
export async function startCachePersistence(
  queryClient: QueryClient,
  storage: UserStorage,
): Promise<() => void> {
  const [stopSaving, restoration] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: Constants.expoConfig?.version,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  // The library deletes an unreadable cache and rejects; the app then starts with an empty one.
  await Promise.allSettled([restoration]);
  return stopSaving;
}

/** Deletes the offline cache. Call it while no session is open. */
export function erasePersistedCache(): Promise<void> {
  return eraseStoredItem(STORAGE_KEY);
}

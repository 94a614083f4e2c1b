import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import { startCachePersistence } from '@/query/persistence';
import { openUserStorage } from '@/query/userStorage';

beforeEach(() => jest.useFakeTimers());

/** Fills one client's cache, and returns the stored text and a second client restored from it. */
async function saveAndRestore(fillCache: (client: QueryClient) => Promise<unknown>) {
  const storage = await openUserStorage('user-id');
  const client = new QueryClient();
  await startCachePersistence(client, storage);
  await fillCache(client);
  await jest.advanceTimersByTimeAsync(2000);
  const storedText = storage.getItem('queries') ?? '';
  const restoredClient = new QueryClient();
  await startCachePersistence(restoredClient, await openUserStorage('user-id'));
  return { storedText, restoredClient };
}

function fetchPersisted(client: QueryClient, key: string, queryFn: () => unknown) {
  return client.query({ queryKey: [key], queryFn, meta: { persist: true } }).catch(() => null);
}

test('only a query that opts in is persisted', async () => {
  const { restoredClient } = await saveAndRestore(async (client) => {
    await fetchPersisted(client, 'feed', () => 'collabs');
    await client.query({ queryKey: ['claim'], queryFn: () => 'address' });
  });

  expect(restoredClient.getQueriesData({})).toEqual([[['feed'], 'collabs']]);
});

test('only the first page of a list is persisted', async () => {
  const { restoredClient } = await saveAndRestore((client) =>
    fetchPersisted(client, 'feed', () => ({ pages: ['one', 'two'], pageParams: [{}, 'cursor'] })),
  );

  expect(restoredClient.getQueryData(['feed'])).toEqual({ pages: ['one'], pageParams: [{}] });
});

test('the oldest queries are dropped to stay under 1 MB', async () => {
  const { storedText, restoredClient } = await saveAndRestore(async (client) => {
    for (const key of ['oldest', 'middle', 'newest']) {
      await fetchPersisted(client, key, () => '한'.repeat(150_000));
      jest.advanceTimersByTime(1);
    }
  });

  expect(Buffer.byteLength(storedText)).toBeLessThan(1_000_000);
  expect(restoredClient.getQueriesData({}).map(([key]) => key)).toEqual([['newest'], ['middle']]);
});

test('a failed refetch keeps the data and stores nothing of the error', async () => {
  const { storedText, restoredClient } = await saveAndRestore(async (client) => {
    await fetchPersisted(client, 'feed', () => 'collabs');
    await fetchPersisted(client, 'feed', () => Promise.reject({ header: 'Bearer access-1' }));
  });

  expect(restoredClient.getQueryData(['feed'])).toBe('collabs');
  expect(storedText).not.toContain('access-1');
});

test('a record that became unavailable is not persisted', async () => {
  const notFoundError = new ApiError({ code: 'not_found', message: 'Not found' }, 404);
  const { restoredClient } = await saveAndRestore(async (client) => {
    await fetchPersisted(client, 'post', () => 'caption');
    await fetchPersisted(client, 'post', () => Promise.reject(notFoundError));
  });

  expect(restoredClient.getQueriesData({})).toEqual([]);
});

test('the cache of another app version is discarded', async () => {
  const { storedText } = await saveAndRestore((client) => fetchPersisted(client, 'feed', () => 1));
  const storage = await openUserStorage('user-id');
  storage.setItem('queries', JSON.stringify({ ...JSON.parse(storedText), buster: '0.0.1' }));
  const client = new QueryClient();

  await startCachePersistence(client, storage);

  expect(client.getQueriesData({})).toEqual([]);
});

import { QueryClient } from '@tanstack/react-query';

import { patchEntity, removeEntity } from '@/query/entities';

type Brand = { id: string; name: string; followerCount: number };

function createClient(entries: Record<string, unknown>) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  Object.entries(entries).forEach(([key, data]) => client.setQueryData([key], data));
  return client;
}

test('patchEntity updates every copy at any depth', () => {
  const client = createClient({
    brand: { id: 'a', followerCount: 1 },
    feed: { pages: [{ items: [{ id: 'x', partners: [{ id: 'a', followerCount: 1 }] }] }] },
  });

  patchEntity<Brand>(client, 'a', (brand) => ({ followerCount: brand.followerCount + 1 }));

  expect(client.getQueryData(['brand'])).toEqual({ id: 'a', followerCount: 2 });
  expect(client.getQueryData(['feed'])).toEqual({
    pages: [{ items: [{ id: 'x', partners: [{ id: 'a', followerCount: 2 }] }] }],
  });
});

test('patchEntity adds no field to a copy that lacks it', () => {
  const client = createClient({ summary: { id: 'a', name: 'Hanul' } });

  patchEntity<Brand>(client, 'a', { name: 'Hanul Athletic', followerCount: 2 });

  expect(client.getQueryData(['summary'])).toEqual({ id: 'a', name: 'Hanul Athletic' });
});

test('patchEntity keeps the identity of other entities', () => {
  const otherBrand = { id: 'b', name: 'Jogak' };
  const client = createClient({ brands: [{ id: 'a', name: 'Hanul' }, otherBrand] });

  patchEntity<Brand>(client, 'a', { name: 'Hanul Athletic' });

  expect(client.getQueryData<Brand[]>(['brands'])?.[1]).toBe(otherBrand);
});

test('patchEntity leaves an invalidated query invalidated', async () => {
  const client = createClient({ brand: { id: 'a', name: 'Hanul' } });
  await client.invalidateQueries();

  patchEntity<Brand>(client, 'a', { name: 'Hanul Athletic' });

  expect(client.getQueryState(['brand'])?.isInvalidated).toBe(true);
});

test('removeEntity removes the entity from every list', () => {
  const client = createClient({ feed: { pages: [{ items: [{ id: 'a' }, { id: 'b' }] }] } });

  removeEntity(client, 'a');

  expect(client.getQueryData(['feed'])).toEqual({ pages: [{ items: [{ id: 'b' }] }] });
});

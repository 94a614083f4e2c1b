import { buildFilterQuery, NO_FILTERS } from './filters';

test('a size with a comma or a quotation mark is quoted as in CSV', () => {
  const query = buildFilterQuery({ ...NO_FILTERS, sizes: ['42', '42,5', '32"'] }, undefined);

  expect(query.size).toBe('42,"42,5","32"""');
});

import { mergeValues } from '@/features/studio/shared/mergeValues';

test.each([
  { base: 'a', local: 'a', remote: 'c', expected: 'c' },
  { base: 'a', local: 'b', remote: 'c', expected: 'b' },
  { base: [1, 2], local: [1, 2], remote: [2], expected: [2] },
  { base: [1, 2], local: [3, 1], remote: [4, 1, 2, 3], expected: [3, 1, 4] },
])('merging $local and $remote over $base gives $expected', ({ base, local, remote, expected }) => {
  expect(mergeValues({ field: base }, { field: local }, { field: remote })).toEqual({
    field: expected,
  });
});

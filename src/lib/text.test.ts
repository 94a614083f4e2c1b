import { countCharacters, getInitial, normalizeText } from '@/lib/text';

test('composes decomposed Hangul', () => {
  expect(normalizeText('\u1112\u1161\u11AB')).toBe('\uD55C');
});

test('counts a flag as one character', () => {
  expect(countCharacters('🇰🇷'.repeat(500))).toBe(500);
});

test('counts a joined emoji sequence as one character', () => {
  expect(countCharacters('👨‍👩‍👧‍👦')).toBe(1);
});

test('does not count surrounding whitespace', () => {
  expect(countCharacters('  안녕 hi\n')).toBe(5);
});

test.each([
  [' yuna', 'Y'],
  ['서촌산책', '서'],
  ['🇰🇷 fan', '🇰🇷'],
  ['', ''],
])('the initial of %j is %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

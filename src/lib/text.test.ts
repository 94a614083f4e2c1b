import { countCharacters, getInitial, joinDetails, normalizeText } from '@/lib/text';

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

test('joining details skips the absent ones', () => {
  expect(joinDetails('265', null, false, 'Mapo-gu')).toBe('265\u00A0· Mapo-gu');
});

test('a short detail is joined with no-break spaces', () => {
  expect(joinDetails('265', 'Like new')).toBe('265\u00A0· Like\u00A0new');
});

test('a long detail keeps its breakable spaces', () => {
  expect(joinDetails('Tiger High, box included')).toBe('Tiger High, box included');
});

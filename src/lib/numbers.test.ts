import { formatCompactCount, formatWon, parsePrice } from '@/lib/numbers';

test.each([
  [0, 'en', '₩0'],
  [1000, 'en', '₩1,000'],
  [100_000_000, 'en', '₩100,000,000'],
  [219_000, 'ko', '219,000원'],
] as const)('formats %d won in %s as %s', (priceKrw, language, expected) => {
  expect(formatWon(priceKrw, language)).toBe(expected);
});

test.each([
  [999, 'en', '999'],
  [1000, 'en', '1K'],
  [48_299, 'en', '48.2K'],
  [999_999, 'en', '999K'],
  [1_250_000, 'en', '1.2M'],
  [9999, 'ko', '9,999'],
  [48_299, 'ko', '4.8만'],
  [12_345_678, 'ko', '1,234만'],
  [150_000_000, 'ko', '1.5억'],
] as const)('abbreviates %d in %s as %s', (count, language, expected) => {
  expect(formatCompactCount(count, language)).toBe(expected);
});

test.each([
  '128000',
  '128,000',
  '₩128,000',
  '128000원',
  ' 128 000 원 ',
  '￦１２８，０００',
  '\\128000',
])('parses the typed price %j', (input) => {
  expect(parsePrice(input)).toBe(128_000);
});

test.each(['', '₩', 'free', '-1000', '12.5', '1e5', '12만', '9'.repeat(20)])(
  'rejects the typed price %j',
  (input) => {
    expect(parsePrice(input)).toBeNull();
  },
);

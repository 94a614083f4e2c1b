import { execFileSync } from 'node:child_process';

import {
  countKoreaDays,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDateTimeRange,
} from '@/lib/dates';

const NOW = '2027-01-10T03:00:00Z';

test.each([
  ['en', 'Jan 15, 11:00 KST'],
  ['ko', '1월 15일 11:00 KST'],
] as const)('marks a time as KST in %s', (language, expected) => {
  expect(formatDateTime('2027-01-15T02:00:00Z', language, NOW)).toBe(expected);
});

// Jest's sandbox ignores changes to TZ, so each zone needs its own process. The expected time does
// not exist in Los Angeles, where daylight saving starts at 02:00 that day.
test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'shows Korea time on a device set to %s',
  (timeZone) => {
    const script = `require('./dates.ts').formatDateTime('2027-03-13T17:30:00Z', 'en', '${NOW}')`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('Mar 14, 02:30 KST');
  },
);

test.each([
  ['2026-12-31T14:59:59Z', 'en', 'Dec 31, 2026'],
  ['2026-12-31T14:59:59Z', 'ko', '2026년 12월 31일'],
  ['2026-12-31T15:00:00Z', 'en', 'Jan 1'],
] as const)(
  'adds the year only outside the current Korean year: %s in %s',
  (instant, language, expected) => {
    expect(formatDate(instant, language, NOW)).toBe(expected);
  },
);

test.each([
  ['2027-03-01T14:59:59Z', 1],
  ['2027-03-01T15:00:00Z', 0],
])('starts a new day at midnight in Korea: %s', (start, expected) => {
  expect(countKoreaDays(start, '2027-03-02T09:00:00Z')).toBe(expected);
});

test('counts negative days to an earlier end', () => {
  expect(countKoreaDays('2027-03-01T15:00:00Z', '2027-02-28T14:59:59Z')).toBe(-2);
});

test.each([
  ['2027-01-10T09:00:00Z', 'en', 'Jan 10'],
  ['2027-01-15T09:00:00Z', 'en', 'Jan 10 – 15'],
  ['2027-01-15T09:00:00Z', 'ko', '1월 10일 – 15일'],
  ['2027-02-03T09:00:00Z', 'en', 'Jan 10 – Feb 3'],
] as const)(
  'omits the repeated parts of a date range ending %s in %s',
  (end, language, expected) => {
    expect(formatDateRange(NOW, end, language, NOW)).toBe(expected);
  },
);

test.each([
  ['en', 'Dec 19 – 23, 2026'],
  ['ko', '2026년 12월 19일 – 23일'],
] as const)('states the year of a date range in another year once in %s', (language, expected) => {
  const [start, end] = ['2026-12-19T03:00:00Z', '2026-12-23T03:00:00Z'];

  expect(formatDateRange(start, end, language, NOW)).toBe(expected);
});

test.each([
  ['2027-01-10T09:00:00Z', 'Jan 10, 12:00 – 18:00 KST'],
  ['2027-01-13T14:59:00Z', 'Jan 10 – Jan 13, 23:59 KST'],
])('shows the end time of a period ending %s', (end, expected) => {
  expect(formatDateTimeRange(NOW, end, 'en', NOW)).toBe(expected);
});

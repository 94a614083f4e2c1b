import { act, renderHook } from '@testing-library/react-native';

import { syncServerClock } from '@/api/serverClock';
import { useFormat } from '@/components/useFormat';
import { languagePreference } from '@/i18n/i18n';

beforeEach(async () => {
  await languagePreference.set('en');
  jest.useFakeTimers();
  syncServerClock('2027-01-10T03:00:00Z');
});

test.each([
  ['2027-01-10T03:05:00Z', 'Now'],
  ['2027-01-10T02:59:01Z', 'Now'],
  ['2027-01-10T02:48:00Z', '12 min ago'],
  ['2027-01-10T02:00:00Z', '1 hour ago'],
  ['2027-01-08T02:00:00Z', '2 days ago'],
  ['2027-01-03T03:00:00Z', 'Jan 3'],
])('formats %s as the relative time "%s"', (instant, expected) => {
  const { result } = renderHook(useFormat);

  expect(result.current.formatRelativeTime(instant)).toBe(expected);
});

test.each([
  ['2027-01-09T15:00:00Z', 'Today'],
  ['2027-01-09T14:59:59Z', 'Yesterday'],
  ['2027-01-08T14:59:59Z', 'Jan 8'],
])('formats %s as the Korean calendar day "%s"', (instant, expected) => {
  const { result } = renderHook(useFormat);

  expect(result.current.formatRelativeDay(instant)).toBe(expected);
});

test.each([
  ['en', 'Yesterday · KST'],
  ['ko', '어제 · KST'],
] as const)('marks a day heading as KST in %s', async (language, expected) => {
  await languagePreference.set(language);
  const { result } = renderHook(useFormat);

  expect(result.current.formatDayHeading('2027-01-09T14:59:59Z')).toBe(expected);
});

test('follows a language change', async () => {
  const { result } = renderHook(useFormat);

  await act(() => languagePreference.set('ko'));

  expect(result.current.formatRelativeTime('2027-01-10T02:00:00Z')).toBe('1시간 전');
});

test('ignores a wrong device clock', () => {
  jest.setSystemTime(new Date('2020-01-01T00:00:00Z'));
  const { result } = renderHook(useFormat);

  expect(result.current.formatRelativeTime('2027-01-10T02:48:00Z')).toBe('12 min ago');
});

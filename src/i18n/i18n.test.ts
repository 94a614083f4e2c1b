import { act, renderHook } from '@testing-library/react-native';
import { getLocales, type Locale } from 'expo-localization';

import { en } from '@/i18n/en/namespaces';
import { getLanguage, i18n, languagePreference } from '@/i18n/i18n';
import { ko } from '@/i18n/ko/namespaces';
import { useFormat } from '@/i18n/useFormat';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

function setDeviceLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
}

function flattenStrings(strings: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listKeys(strings: object) {
  return flattenStrings(strings)
    .map(([key]) => key)
    .sort();
}

/** Every `key:variable` pair. A singular form is skipped, since it may omit `count`. */
function collectVariables(strings: object) {
  const pairs = flattenStrings(strings)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) => [...text.matchAll(/{{(\w+)/g)].map((match) => `${key}:${match[1]}`));
  return new Set(pairs);
}

describe('translations', () => {
  test('Korean has exactly the English keys', () => {
    expect(listKeys(ko)).toEqual(listKeys(en));
  });

  test('Korean interpolates the same variables as English', () => {
    expect(collectVariables(ko)).toEqual(collectVariables(en));
  });

  test('interpolated text is not escaped', () => {
    expect(i18n.t('seeAllOf', { lng: 'en', title: '<b>R&B</b>' })).toBe('See all: <b>R&B</b>');
  });
});

describe('language', () => {
  test.each([
    [['ko', 'en'], 'ko'],
    [['ja', 'ko'], 'ko'],
    [['fr'], 'en'],
  ])('a device set to %j uses %s', async (deviceLanguages, expected) => {
    setDeviceLanguages(...deviceLanguages);

    await languagePreference.set('system');

    expect(getLanguage()).toBe(expected);
  });

  test('the stored preference overrides the device', async () => {
    setDeviceLanguages('ko');

    await languagePreference.set('en');

    expect(getLanguage()).toBe('en');
  });
});

describe('useFormat', () => {
  beforeEach(async () => {
    await languagePreference.set('en');
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T03:00:00Z'));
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
});

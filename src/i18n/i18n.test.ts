import { getLocales, type Locale } from 'expo-localization';

import { en } from '@/i18n/en/namespaces';
import { getLanguage, i18n, languagePreference } from '@/i18n/i18n';
import { ko } from '@/i18n/ko/namespaces';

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

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { AppState } from 'react-native';

import { en } from '@/i18n/en/namespaces';
import { ko } from '@/i18n/ko/namespaces';
import type { Language } from '@/lib/language';
import { formatCompactCount, formatNumber, formatWon } from '@/lib/numbers';
import { createStoredPreference } from '@/lib/storedPreference';

export const languagePreference = createStoredPreference('preference.language', [
  'system',
  'en',
  'ko',
]);

function resolveLanguage(): Language {
  const preference = languagePreference.get();
  if (preference !== 'system') return preference;
  const deviceLanguages = getLocales().map((locale) => locale.languageCode);
  return deviceLanguages.find((code) => code === 'en' || code === 'ko') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ko },
  lng: resolveLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// Formats for use inside a string: `{{count, compact}} followers`.
i18n.services.formatter?.add('number', formatNumber);
i18n.services.formatter?.add('won', (priceKrw: number) => formatWon(priceKrw, getLanguage()));
i18n.services.formatter?.add('compact', (count: number) =>
  formatCompactCount(count, getLanguage()),
);

function applyLanguage(): void {
  const language = resolveLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

languagePreference.subscribe(applyLanguage);
// Android keeps the app running while the user changes the device language.
AppState.addEventListener('change', applyLanguage);

/** The language in use, for code outside components. */
export function getLanguage(): Language {
  return i18n.language === 'ko' ? 'ko' : 'en';
}

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}

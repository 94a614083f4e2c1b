import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { languagePreference } from '@/i18n/i18n';
import { themePreference } from '@/theme/ThemeProvider';
import { fontAssets } from '@/theme/typography';

/**
 * Loads the fonts and the stored theme and language. Returns true once all have settled: after a
 * failure the app starts with the system font or the device's settings.
 */
export function useAppearanceReady(): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const tasks = [loadAsync(fontAssets), themePreference.load(), languagePreference.load()];
    void Promise.allSettled(tasks).then(() => setIsReady(true));
  }, []);
  return isReady;
}

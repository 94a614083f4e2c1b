import { useEffect } from 'react';

import { usePreference } from '@/lib/storedPreference';
import { useServices } from '@/services/ServicesContext';
import { themePreference } from '@/theme/ThemeProvider';

/** Applies the theme preference to the views that the system draws, such as the share sheet. */
export function useNativeColorScheme(): void {
  const { setColorScheme } = useServices();
  const preference = usePreference(themePreference);
  useEffect(() => setColorScheme(preference), [setColorScheme, preference]);
}

import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createStoredPreference, usePreference } from '@/lib/storedPreference';
import { colorsByScheme, type Colors, type ColorScheme } from '@/theme/colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

export const themePreference = createStoredPreference('preference.theme', [
  'system',
  'light',
  'dark',
]);

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  /** Forces a scheme on the subtree. By default the stored preference, then the device, decides. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = usePreference(themePreference);
  const preferredScheme = preference === 'system' ? deviceScheme : preference;
  return <ThemeContext value={themes[scheme ?? preferredScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

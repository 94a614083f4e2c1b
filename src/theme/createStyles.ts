import { StyleSheet } from 'react-native';

import { themes, useTheme, type Theme } from '@/theme/ThemeProvider';

/**
 * Builds one style sheet per theme and returns a hook that selects the current one:
 * `const useStyles = createStyles(({ colors }) => ({ ... }))`.
 */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().scheme];
  };
}

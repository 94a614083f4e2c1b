import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useSession } from '@/features/auth/SessionProvider';
import { useIncomingLinks } from '@/navigation/useIncomingLinks';
import { useNativeColorScheme } from '@/navigation/useNativeColorScheme';
import { useTheme } from '@/theme/ThemeProvider';

/** The route guards. A route that is not listed here is open in every session state. */
export function RootStack(): ReactElement {
  const { status } = useSession();
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = { ...baseTheme.colors, background: colors.background };
  useIncomingLinks(status === 'signedIn');
  useNativeColorScheme();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'unregistered'}>
          <Stack.Screen name="register" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'suspended'}>
          <Stack.Screen name="suspended" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedIn' || status === 'suspended'}>
          <Stack.Screen name="delete-account" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </NavigationThemeProvider>
  );
}

import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/OfflineBanner';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ScreenBannerContext } from '@/components/ui/ScreenBannerContext';
import { SessionProvider } from '@/features/auth/SessionProvider';
import { RootStack } from '@/navigation/RootStack';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { useAppearanceReady } from '@/theme/useAppearanceReady';

// RootStack hides the splash screen once the appearance and the session are restored.
void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  const isAppearanceReady = useAppearanceReady();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SessionProvider>
            <ScreenBannerContext value={<OfflineBanner />}>
              {isAppearanceReady && (
                <OverlayProvider>
                  <RootStack />
                </OverlayProvider>
              )}
            </ScreenBannerContext>
          </SessionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

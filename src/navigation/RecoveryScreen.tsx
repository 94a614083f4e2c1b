import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useScreenStyles } from '@/components/ui/screenStyles';
import { StateView } from '@/components/ui/StateView';
import { i18n } from '@/i18n/i18n';
import { erasePersistedCache } from '@/query/persistence';
import { ThemeProvider } from '@/theme/ThemeProvider';

function RecoveryView({ onRetry }: { onRetry: () => unknown }): ReactElement {
  const styles = useScreenStyles();
  const { title, message } = i18n.t('recovery', { ns: 'shell', returnObjects: true });
  return (
    <View style={styles.screen}>
      <StateView kind="error" title={title} message={message} onRetry={onRetry} />
    </View>
  );
}

/** Replaces the root layout, and so every provider, after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  async function restartApp(): Promise<void> {
    // A cached response that caused the error would render again before its refetch.
    await Promise.allSettled([erasePersistedCache()]);
    await retry();
  }

  return (
    <ThemeProvider>
      <RecoveryView onRetry={restartApp} />
    </ThemeProvider>
  );
}

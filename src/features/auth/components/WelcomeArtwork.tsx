import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

const ARTWORK_SOURCE: number = require('../../../../assets/welcome.webp');

/** Fills the height that the form leaves, and fades into the background behind the wordmark. */
export function WelcomeArtwork(): ReactElement {
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.artwork, { paddingTop: top + spacing.sm }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image source={ARTWORK_SOURCE} contentPosition="top" style={StyleSheet.absoluteFill} />
        <LinearGradient
          colors={[`${background}00`, `${background}99`, background]}
          style={styles.fade}
        />
      </View>
      <OfflineBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 260, marginBottom: -64 },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 150 },
});

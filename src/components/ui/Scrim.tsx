import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const { scrimStart, scrimLight, scrimMiddle, scrimEnd } = fixedColors;

/** The fade above the content has a fixed height, so that taller content keeps its contrast. */
const FADE_HEIGHTS = { regular: 64, compact: 36 };

interface ScrimProps {
  /** `compact` suits cards narrower than half the screen. */
  size?: 'regular' | 'compact';
  /** Text with the `onPhoto` tone. */
  children: ReactNode;
}

/** Lays content over the bottom edge of a Photo, on a gradient that grows with the content. */
export function Scrim({ size = 'regular', children }: ScrimProps): ReactElement {
  return (
    <View style={styles.container}>
      <LinearGradient
        colors={[scrimStart, scrimLight, scrimMiddle]}
        locations={[0, 0.4, 1]}
        style={{ height: FADE_HEIGHTS[size] }}
      />
      <LinearGradient colors={[scrimMiddle, scrimEnd]} style={styles[size]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  regular: { gap: spacing.xs, padding: spacing.lg, paddingTop: 0 },
  compact: { gap: spacing.xxs, padding: spacing.md, paddingTop: 0 },
});

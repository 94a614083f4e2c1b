import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const { scrimStart, scrimLight, scrimMiddle, scrimEnd } = fixedColors;

interface ScrimProps {
  /** `compact` suits cards narrower than half the screen. */
  size?: 'regular' | 'compact';
  /** Text with the `onPhoto` tone. */
  children: ReactNode;
}

/** Lays content over the bottom edge of a Photo, on a gradient that grows with the content. */
export function Scrim({ size = 'regular', children }: ScrimProps): ReactElement {
  return (
    <View style={[styles.container, styles[size]]}>
      <LinearGradient
        colors={[scrimStart, scrimLight, scrimMiddle, scrimEnd]}
        locations={[0, 0.18, 0.46, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  regular: { gap: spacing.xs, padding: spacing.lg, paddingTop: 64 },
  compact: { gap: spacing.xxs, padding: spacing.md, paddingTop: 36 },
});

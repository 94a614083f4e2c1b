import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

const { success, warning, accentText, onAccent } = colorsByScheme.dark;
const PIECE_COLORS = [success, warning, accentText, onAccent];
const PIECE_COUNT = 30;
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const VERTICAL_SCALE = 0.52;

interface ConfettiProps {
  /** At 0 every piece is at the parent's center; at 1 it is at its final position. */
  progress: SharedValue<number>;
}

export function Confetti({ progress }: ConfettiProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index, progress }: ConfettiProps & { index: number }): ReactElement {
  const { width, height } = useWindowDimensions();
  const distance = 0.3 + (0.24 * index) / PIECE_COUNT;
  const offsetX = Math.cos(index * GOLDEN_ANGLE) * distance * width;
  const offsetY = Math.sin(index * GOLDEN_ANGLE) * distance * (height / 2) * VERTICAL_SCALE;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * progress.get() },
      { translateY: offsetY * progress.get() },
      { rotate: `${(360 + index * 47) * progress.get()}deg` },
    ],
  }));
  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  container: {
    paddingBottom: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 11, height: 6, borderRadius: 2 },
});

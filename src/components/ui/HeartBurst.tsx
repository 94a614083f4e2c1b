import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';

const KEYFRAMES = [0, 0.18, 0.32, 0.44, 0.78, 1];
const SCALES = [0.2, 1.2, 0.94, 1, 1, 1.3];
const OPACITIES = [0, 1, 1, 1, 1, 0];

/** A heart over its parent, which expands and fades out as `progress` goes from 0 to 1. */
export function HeartBurst({ progress }: { progress: SharedValue<number> }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), KEYFRAMES, OPACITIES),
    transform: [{ scale: interpolate(progress.get(), KEYFRAMES, SCALES) }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.overlay, animatedStyle]}>
      <Icon icon={Heart} size={104} tone="onPhoto" isFilled />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});

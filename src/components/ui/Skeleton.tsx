import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

const TEXT_LINE_HEIGHT = 14;
const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  /** Defaults to one line of text unless `aspectRatio` is set. */
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  /** Uses a color that shows on another Skeleton, for the text on a photo. */
  isOnSkeleton?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pulsing placeholder. Compose several into the shape of the content that is loading. */
export function Skeleton({
  width,
  height,
  aspectRatio,
  radius = radii.badge,
  isOnSkeleton = false,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  const shape = {
    width,
    height: height ?? (aspectRatio === undefined ? TEXT_LINE_HEIGHT : undefined),
    aspectRatio,
    borderRadius: radius,
    backgroundColor: isOnSkeleton ? colors.surface : colors.skeleton,
  };
  return <Animated.View style={[shape, style, pulseStyle]} />;
}

import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** `fade` suits full-width rows and text. Reduced motion always fades. */
  feedback?: 'scale' | 'fade';
  /** Lowers the opacity, to show that a control is disabled. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. Its role defaults to `button`. */
export function Pressable({
  feedback = 'scale',
  isDimmed = false,
  style,
  ...pressableProps
}: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const shouldScale = feedback === 'scale' && !isMotionReduced;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? 0.45 : 1 - pressProgress.get() * (shouldScale ? 0.12 : 0.45),
    transform: [{ scale: shouldScale ? 1 - pressProgress.get() * 0.03 : 1 }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.press }))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '@/components/ui/haptics';
import { durations } from '@/theme/tokens';

const LONG_PRESS_MS = 250;
const DRAGGED_SCALE = 1.1;

export interface Point {
  x: number;
  y: number;
}

interface DraggableCellProps {
  /** The resting position in the parent. The cell animates to it when it changes. */
  position: Point;
  size: number;
  testID: string;
  onDrop: (position: Point) => void;
  children: ReactNode;
}

/** A square that follows the finger after a long press. */
export function DraggableCell({
  position: { x, y },
  size,
  testID,
  onDrop,
  children,
}: DraggableCellProps): ReactElement {
  const dragPosition = useSharedValue<Point | null>(null);
  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(() => {
      dragPosition.set({ x, y });
      scheduleOnRN(playHaptic, 'selection');
    })
    .onUpdate((event) => {
      dragPosition.set({ x: x + event.translationX, y: y + event.translationY });
    })
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      scheduleOnRN(onDrop, { x: x + event.translationX, y: y + event.translationY });
    })
    .onFinalize(() => {
      dragPosition.set(null);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const drag = dragPosition.get();
    const timing = { duration: durations.sheet };
    return {
      zIndex: drag ? 1 : 0,
      transform: [
        { translateX: drag ? drag.x : withTiming(x, timing) },
        { translateY: drag ? drag.y : withTiming(y, timing) },
        { scale: withTiming(drag ? DRAGGED_SCALE : 1, timing) },
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: 'absolute', width: size, height: size }, animatedStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playHaptic } from '@/components/ui/haptics';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { createStyles } from '@/theme/createStyles';
import { durations, radii } from '@/theme/tokens';

const THUMB_SIZE = 24;
const THUMB_OFFSET = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A switch whose touch target is the whole row. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: durations.toggle }) },
    ],
  }));

  function handlePress(): void {
    playHaptic('selection');
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_OFFSET + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));

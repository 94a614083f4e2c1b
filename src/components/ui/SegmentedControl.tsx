import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { SelectionProps } from '@/components/ui/types';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  /** Fills the parent's width instead of fitting the labels. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isFullWidth = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, !isFullWidth && styles.contentWidth]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isFullWidth && styles.stretched]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="labelStrong"
                tone={isSelected ? 'onAccent' : 'secondary'}
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { flexDirection: 'row', paddingHorizontal: 3 },
  contentWidth: { alignSelf: 'flex-start' },
  track: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { height: sizes.touchTarget, justifyContent: 'center' },
  stretched: { flexGrow: 1 },
  segment: {
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));

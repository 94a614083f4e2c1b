import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { SelectionProps } from '@/components/ui/types';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

/** The distance kept between the left edge and the selected tab when the tabs scroll. */
const SCROLL_MARGIN = 96;

interface TabsProps<Value> extends SelectionProps<Value> {
  /** Adds the side gutters, for tabs placed directly under a screen's header. */
  hasGutters?: boolean;
}

/** Underline tabs. They share the parent's width, and scroll when their labels do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  hasGutters = false,
}: TabsProps<Value>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (tabOffsets[value] ?? 0) - SCROLL_MARGIN);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, hasGutters && styles.gutters]}
    >
      <View style={[styles.underline, hasGutters && styles.insetUnderline]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            feedback="fade"
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setTabOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
            style={styles.tab}
          >
            <Text
              variant="tab"
              tone={isSelected ? 'default' : 'secondary'}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {option.label}
            </Text>
            {isSelected && <View style={[styles.underline, styles.selectedUnderline]} />}
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  // Padding instead of a margin, so that overflowing tabs scroll to the edge of the screen.
  gutters: { paddingHorizontal: spacing.gutter },
  tab: {
    flexGrow: 1,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  insetUnderline: { left: spacing.gutter, right: spacing.gutter },
  selectedUnderline: { height: 2, backgroundColor: colors.accentText },
}));

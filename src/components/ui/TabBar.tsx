import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBottomOffset } from '@/components/ui/bottomClearance';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const IS_BLURRED = Platform.OS === 'ios';

/** With less window width per tab than this, the bar reduces its side margins. */
const MIN_WINDOW_WIDTH_PER_TAB = 60;

interface TabBarProps {
  tabs: readonly { key: string; label: string; icon: IconComponent }[];
  activeKey: string | undefined;
  onSelect: (key: string) => void;
}

/** The floating tab bar. Content stays clear of it through `useBottomClearance`. */
export function TabBar({ tabs, activeKey, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const bottom = useBottomOffset();
  const isNarrow = useWindowDimensions().width < tabs.length * MIN_WINDOW_WIDTH_PER_TAB;
  const sideMargin = isNarrow ? spacing.sm : spacing.gutter;

  return (
    <View style={[styles.bar, { bottom, left: sideMargin, right: sideMargin }]}>
      {IS_BLURRED && (
        <BlurView tint={scheme} intensity={60} style={[StyleSheet.absoluteFill, styles.blur]} />
      )}
      <View role="tablist" style={styles.tabList}>
        {tabs.map(({ key, label, icon }) => {
          const isActive = key === activeKey;
          const tone = isActive ? 'accent' : 'secondary';
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => onSelect(key)}
              style={[styles.tab, isNarrow ? styles.narrowTab : styles.equalTab]}
            >
              {isActive && <View style={[StyleSheet.absoluteFill, styles.activeIndicator]} />}
              <Icon icon={icon} size={21} tone={tone} />
              <Text
                variant="micro"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScales.compact}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { position: 'absolute', borderRadius: radii.pill, boxShadow: `0 8px 24px ${colors.shadow}` },
  blur: { borderRadius: radii.pill, overflow: 'hidden' },
  tabList: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: IS_BLURRED ? colors.tabBarOverBlur : colors.tabBar,
  },
  tab: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  equalTab: { flex: 1 },
  narrowTab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  activeIndicator: { borderRadius: radii.pill, backgroundColor: colors.accentMuted },
}));

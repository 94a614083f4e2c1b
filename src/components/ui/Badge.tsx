import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorPair } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', tone: 'secondary' },
  accent: { fill: 'accentMuted', tone: 'accent' },
  success: { fill: 'successMuted', tone: 'success' },
  warning: { fill: 'warningMuted', tone: 'warning' },
  danger: { fill: 'dangerMuted', tone: 'danger' },
  inverse: { fill: 'surfaceInverse', tone: 'inverse' },
  solid: { fill: 'accent', tone: 'onAccent' },
  photoLight: { fill: 'onPhoto', tone: 'onWhite' },
  photoDark: { fill: 'photoBadge', tone: 'onPhoto' },
} satisfies Record<string, ColorPair>;

export type BadgeTone = keyof typeof TONE_COLORS;

interface BadgeProps {
  label: string;
  /** On a photo use `photoLight` (Limited), `photoDark` (Sold, a countdown) or `solid` (D-Day). */
  tone?: BadgeTone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, tone: contentTone } = TONE_COLORS[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon icon={icon} size={13} tone={contentTone} strokeWidth={2.25} />}
        <Text
          variant="captionStrong"
          tone={contentTone}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A row container keeps the badge at its content width whatever the parent's `alignItems` is.
  container: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});

import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import type { ColorPair, Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes } from '@/theme/tokens';

const VARIANT_COLORS = {
  plain: { fill: 'transparent', tone: 'default' },
  onPhoto: { fill: 'photoControl', tone: 'onPhoto' },
  onHero: { fill: 'heroControl', tone: 'onPhoto' },
  secondary: { fill: 'surfaceMuted', tone: 'default' },
  primary: { fill: 'accent', tone: 'onAccent' },
} satisfies Record<string, ColorPair>;

const DIMENSIONS = {
  large: { diameter: 44, iconSize: 26 },
  regular: { diameter: 40, iconSize: 22 },
  small: { diameter: 32, iconSize: 17 },
};

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. For a toggle, name what a press does: "Like", then "Unlike". */
  label: string;
  onPress: () => unknown;
  /** Leave unset in a header, which selects the variant that suits its background. */
  variant?: keyof typeof VARIANT_COLORS;
  size?: keyof typeof DIMENSIONS;
  tone?: Tone;
  /** An unread count, shown as a badge. */
  count?: number;
  /** Fills the icon, for a liked or saved item. */
  isActive?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Defaults that a header provides to the icon buttons inside it. */
export const IconButtonDefaults = createContext<Pick<IconButtonProps, 'variant' | 'style'>>({});

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  size = 'regular',
  tone,
  count = 0,
  isActive = false,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const defaults = use(IconButtonDefaults);
  const variantColors = VARIANT_COLORS[variant ?? defaults.variant ?? 'plain'];
  const defaultTone = isActive && variantColors.tone === 'default' ? 'accent' : variantColors.tone;
  const { diameter, iconSize } = DIMENSIONS[size];

  return (
    <Pressable
      aria-label={count > 0 ? t('labelWithUnread', { label, count }) : label}
      feedback="fade"
      disabled={disabled}
      isDimmed={disabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, defaults.style, style]}
    >
      <View
        style={[
          styles.circle,
          { width: diameter, height: diameter, backgroundColor: colors[variantColors.fill] },
        ]}
      >
        <Icon icon={icon} size={iconSize} tone={tone ?? defaultTone} isFilled={isActive} />
      </View>
      <CountBadge count={count} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  badge: { position: 'absolute', top: 1, right: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles } from '@/theme/createStyles';
import { radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const TONES = { outline: 'default', tonal: 'accent', selected: 'onAccent' } as const;

interface ChipProps {
  label: string;
  /** Without it the chip is static. */
  onPress?: () => void;
  variant?: 'outline' | 'tonal';
  /** Set it, to true or false, on a chip that toggles; the role then defaults to `checkbox`. */
  isSelected?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Shown before the label, such as an Avatar of size 24. */
  leading?: ReactNode;
  disabled?: boolean;
  role?: 'radio' | 'link';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'outline',
  isSelected,
  icon,
  trailingIcon,
  leading,
  disabled,
  role,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const appearance = isSelected ? 'selected' : variant;
  const tone = TONES[appearance];
  const pill = (
    <View style={[styles.pill, styles[appearance], leading !== undefined && styles.withLeading]}>
      {leading}
      {icon && <Icon icon={icon} size={16} tone={tone} />}
      <Text
        variant="labelStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} tone={tone} />}
    </View>
  );

  if (!onPress) return <View style={styles.touchTarget}>{pill}</View>;
  return (
    <Pressable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-label={accessibleName ?? label}
      aria-checked={isSelected}
      disabled={disabled}
      isDimmed={disabled}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    height: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  outline: { borderColor: colors.border },
  tonal: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  withLeading: { paddingLeft: spacing.sm },
  // Tabular figures align the chips of a size list in columns.
  label: { flexShrink: 1, fontVariant: ['tabular-nums'] },
}));

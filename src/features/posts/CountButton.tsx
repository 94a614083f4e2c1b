import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import { useFormat } from '@/components/useFormat';
import { sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

const APPEARANCES = {
  small: { iconSize: 16, textVariant: 'label', tone: 'secondary' },
  regular: { iconSize: 24, textVariant: 'bodyStrong', tone: 'default' },
} as const;

interface CountButtonProps extends Action {
  icon: IconComponent;
  /** Zero is not shown. */
  count: number;
  size?: keyof typeof APPEARANCES;
  isActive?: boolean;
  disabled?: boolean;
}

/** An icon with a count, for a post's likes and comments. */
export function CountButton({
  icon,
  label,
  count,
  onPress,
  size = 'regular',
  isActive = false,
  disabled = false,
}: CountButtonProps): ReactElement {
  const countText = useFormat().formatCompactCount(count);
  const { iconSize, textVariant, tone } = APPEARANCES[size];
  return (
    <Pressable
      aria-label={label}
      accessibilityValue={{ text: countText }}
      feedback="fade"
      disabled={disabled}
      isDimmed={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size]]}
    >
      <Icon icon={icon} size={iconSize} tone={isActive ? 'accent' : tone} isFilled={isActive} />
      {count > 0 && (
        <Text variant={textVariant} tone={tone} maxFontSizeMultiplier={maxFontScales.compact}>
          {countText}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  small: { gap: spacing.xs, justifyContent: 'flex-end' },
  regular: { gap: 6 },
});

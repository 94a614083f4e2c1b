import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/components/ui/types';
import type { Tone } from '@/theme/colors';
import { sizes } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

interface TextLinkProps extends Action {
  /** Every tone but `accent` is underlined. */
  tone?: Tone;
  role?: 'button' | 'link';
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A text-only action, such as "See all" or "Mark all read", in a full-size touch target. */
export function TextLink({
  label,
  onPress,
  tone = 'accent',
  disabled,
  style,
  ...accessibilityProps
}: TextLinkProps): ReactElement {
  return (
    <Pressable
      feedback="fade"
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, style]}
      {...accessibilityProps}
    >
      <Text
        variant="labelStrong"
        tone={disabled ? 'secondary' : tone}
        maxFontSizeMultiplier={maxFontScales.compact}
        style={tone !== 'accent' && styles.underlined}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});

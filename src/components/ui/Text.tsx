import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { toneColorNames, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { maxFontScales, typography, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      // Keeps Korean words whole, and avoids a last line of one word.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      maxFontSizeMultiplier={maxFontScales.default}
      style={[
        typography[variant],
        { color: colors[toneColorNames[tone]], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

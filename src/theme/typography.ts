import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const fontAssets = { Inter_500Medium, Inter_700Bold, Inter_800ExtraBold };

/**
 * Inter has no Hangul, and `fontWeight` selects the weight of the system fallback font. Android is
 * the exception: it takes that weight from the font file, and a `fontWeight` of 700 or more makes
 * it replace a font loaded at run time with Roboto.
 */
function selectFont(
  fontFamily: keyof typeof fontAssets,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return Platform.OS === 'android'
    ? { fontFamily, includeFontPadding: false }
    : { fontFamily, fontWeight };
}

const medium = selectFont('Inter_500Medium', '500');
const bold = selectFont('Inter_700Bold', '700');
const extraBold = selectFont('Inter_800ExtraBold', '800');
const numeric: TextStyle = { ...extraBold, letterSpacing: -0.4, fontVariant: ['tabular-nums'] };

/** `body` without `lineHeight`, which misaligns the text of a single-line TextInput on iOS. */
export const inputTypography: TextStyle = { ...medium, fontSize: 15, letterSpacing: -0.1 };

export const typography = {
  display: { ...extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  title: { ...extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { ...bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  button: { ...bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { ...inputTypography, lineHeight: 22 },
  bodyStrong: { ...bold, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  tab: { ...bold, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  label: { ...medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { ...bold, fontSize: 13, lineHeight: 18 },
  caption: { ...medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { ...bold, fontSize: 12, lineHeight: 16 },
  micro: { ...bold, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  headline: { ...extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -1.2 },
  prose: { ...medium, fontSize: 17, lineHeight: 28, letterSpacing: -0.2 },
  quote: { ...bold, fontSize: 22, lineHeight: 30, letterSpacing: -0.5 },
  overline: { ...bold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  numeric: { ...numeric, fontSize: 17, lineHeight: 22 },
  numericMedium: { ...numeric, fontSize: 21, lineHeight: 26 },
  numericLarge: { ...numeric, fontSize: 26, lineHeight: 30 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Upper limits for the system text size: `compact` applies to controls that cannot grow. */
export const maxFontScales = { default: 2, compact: 1.3 } as const;

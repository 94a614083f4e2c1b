/** Colors that are the same in both themes: the logo, and whatever is drawn over a photo or fill. */
export const fixedColors = {
  transparent: 'transparent',
  logoBack: '#B98AFF',
  logoFront: '#7C2BEA',
  onAccent: '#FFFFFF',
  dangerFill: '#D0263B',
  star: '#F5A623',
  onPhoto: '#FFFFFF',
  onPhotoMuted: 'rgba(255, 255, 255, 0.6)',
  photoBadgeText: '#0A0B14',
  photoBadge: 'rgba(10, 11, 20, 0.72)',
  photoControl: 'rgba(10, 11, 20, 0.6)',
  heroControl: 'rgba(10, 11, 20, 0.88)',
  scrimStart: 'rgba(0, 0, 0, 0)',
  scrimLight: 'rgba(0, 0, 0, 0.14)',
  scrimMiddle: 'rgba(0, 0, 0, 0.56)',
  scrimEnd: 'rgba(0, 0, 0, 0.84)',
  statusBarScrim: 'rgba(0, 0, 0, 0.28)',
  toast: '#262A3A',
  toastShadow: 'rgba(0, 0, 0, 0.24)',
  backdrop: 'rgba(0, 0, 0, 0.56)',
  viewerBackground: '#000000',
};

const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F3F8',
  surfaceInverse: '#0A0B14',
  border: '#E3E6EF',
  borderStrong: '#8A90A6',
  text: '#0A0B14',
  textSecondary: '#555B73',
  textInverse: '#FFFFFF',
  accent: '#7C2BEA',
  accentText: '#7C2BEA',
  accentMuted: '#F2EAFE',
  success: '#0B7A4B',
  successMuted: '#E3F6EC',
  warning: '#8A5200',
  warningMuted: '#FFF3DC',
  danger: '#D0263B',
  dangerMuted: '#FEEFF1',
  skeleton: '#E9EBF3',
  illustrationMuted: '#C3C8D9',
  illustrationStrong: '#262A3A',
  tabBar: 'rgba(255, 255, 255, 0.99)',
  tabBarOverBlur: 'rgba(255, 255, 255, 0.78)',
  shadow: 'rgba(10, 11, 20, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...fixedColors,
  background: '#090A10',
  surface: '#13151F',
  surfaceMuted: '#1B1E2B',
  surfaceInverse: '#F2F3F8',
  border: '#262A3A',
  borderStrong: '#666D87',
  text: '#FFFFFF',
  textSecondary: '#A9B0C6',
  textInverse: '#0A0B14',
  accent: '#8B3DF5',
  accentText: '#C9A8FF',
  accentMuted: '#2A1A47',
  success: '#5BD99A',
  successMuted: '#10291E',
  warning: '#FFC966',
  warningMuted: '#30240C',
  danger: '#FF7A88',
  dangerMuted: '#36141B',
  skeleton: '#212534',
  illustrationMuted: '#555B73',
  illustrationStrong: '#3A4058',
  tabBar: 'rgba(24, 26, 38, 0.98)',
  tabBarOverBlur: 'rgba(24, 26, 38, 0.8)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The color token of each `tone` that Text and Icon accept. */
export const toneColorNames = {
  default: 'text',
  secondary: 'textSecondary',
  inverse: 'textInverse',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
  star: 'star',
  onAccent: 'onAccent',
  onPhoto: 'onPhoto',
  onWhite: 'photoBadgeText',
} as const satisfies Record<string, ColorName>;

export type Tone = keyof typeof toneColorNames;

/** A background color and the tone of the content drawn on it. */
export interface ColorPair {
  fill: ColorName;
  tone: Tone;
}

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
  cardGap: 12,
  sectionGap: 24,
} as const;

export const radii = {
  badge: 8,
  input: 12,
  thumbnail: 12,
  button: 16,
  card: 16,
  hero: 24,
  sheet: 24,
  pill: 999,
} as const;

/** The corner radius of an avatar, as a fraction of its side. */
export const AVATAR_RADIUS_RATIO = 0.3;

export const sizes = {
  touchTarget: 44,
  button: 52,
  buttonSmall: 36,
  chip: 36,
  input: 52,
  header: 56,
  tabBar: 60,
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  press: 80,
  toggle: 160,
  imageFade: 180,
  sheet: 240,
} as const;

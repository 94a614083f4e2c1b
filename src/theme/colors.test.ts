import { colorsByScheme, type ColorName } from '@/theme/colors';

/** WCAG relative luminance of a `#RRGGBB` color. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];

const TEXT_BACKGROUNDS: [ColorName, ColorName[]][] = [
  ['text', [...SURFACES, 'accentMuted']],
  ['textSecondary', [...SURFACES, 'accentMuted']],
  ['accentText', [...SURFACES, 'accentMuted']],
  ['success', [...SURFACES, 'successMuted']],
  ['warning', [...SURFACES, 'warningMuted']],
  ['danger', [...SURFACES, 'dangerMuted']],
  ['onAccent', ['accent', 'dangerFill']],
  ['textInverse', ['surfaceInverse']],
];

const TEXT_PAIRS = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as const),
);

describe.each(Object.entries(colorsByScheme))('the %s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the outline of an unchecked control has a contrast of at least 3', () => {
    expect(computeContrast(colors.borderStrong, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

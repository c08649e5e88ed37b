import { themeColors, tones } from './tokens';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const [darker, lighter] = hexColors
    .map(getRelativeLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'primary',
  'primaryStrong',
  'secondary',
  'warning',
  'error',
  'monument',
  'nature',
  'city',
  'other',
];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ['surface', 'background'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'textSecondary', background: 'surfaceVariant' },
  { foreground: 'white', background: 'statisticsBand' },
  { foreground: 'white', background: 'brand' },
];

describe.each(Object.entries(themeColors))('the %s theme', (_themeName, colors) => {
  test.each(COLOR_PAIRS)(
    '$foreground on $background has a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

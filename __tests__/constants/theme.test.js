import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/theme.js';

const TONES = ['accent', 'success', 'warning', 'neutral', 'danger', 'inverse'];
const TEXT_PAIRS = [
  ...['textPrimary', 'textSecondary', 'accent'].flatMap(text =>
    ['background', 'surface', 'accentBackground'].map(background => [
      text,
      background,
    ]),
  ),
  ...TONES.map(tone => [tone, `${tone}Background`]),
  ['success', 'surface'],
  ['warning', 'surface'],
  ['danger', 'surface'],
  ['onBrand', 'gradientStart'],
  ['onBrand', 'gradientEnd'],
  ['onBrand', 'dangerFill'],
];

/** The WCAG relative luminance of a #RRGGBB color. */
function getLuminance(hex) {
  const [red, green, blue] = hex
    .slice(1)
    .match(/../g)
    .map(digits => {
      const value = parseInt(digits, 16) / 255;
      return value <= 0.04045
        ? value / 12.92
        : ((value + 0.055) / 1.055) ** 2.4;
    });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s appearance', (_name, colors) => {
  test.each(TEXT_PAIRS)(
    'gives %s on %s a contrast of 4.5:1',
    (...colorNames) => {
      const luminances = colorNames.map(
        name => getLuminance(colors[name]) + 0.05,
      );

      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

import { DarkColors, LightColors } from '../../src/constants/theme';

const TONES = ['primary', 'success', 'danger', 'warning', 'promotion', 'neutral'];
const TEXT_PAIRS = [
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ...[...TONES, 'text', 'textSecondary', 'textMuted'].flatMap((color) =>
    ['page', 'surface', 'field'].map((background) => [color, background]),
  ),
  ...['primaryFill', 'successFill', 'dangerFill'].map((fill) => ['onFill', fill]),
  ['onFillMuted', 'primaryFill'],
  ['onInverse', 'inverse'],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LightColors],
  ['dark', DarkColors],
])('every text colour of the %s scheme has a contrast of at least 4.5', (_scheme, colors) => {
  const lowContrastPairs = TEXT_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});

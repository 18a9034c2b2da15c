import { COLORS, TONE_ROLES } from './tokens';

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'success', 'error'];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'surface'],
    [role, 'surfaceContainer'],
  ]),
  ...Object.values(TONE_ROLES).flatMap(({ container, content }) => [
    [content, container],
    ['primary', container],
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['inverseOnSurface', 'inverseSurface'],
];

test.each(['light', 'dark'])('all text has a contrast ratio of at least 4.5 in the %s scheme', (scheme) => {
  const colors = COLORS[scheme];
  const lowContrastPairs = ROLE_PAIRS.filter(
    ([text, background]) => computeContrastRatio(colors[text], colors[background]) < 4.5,
  );
  expect(lowContrastPairs).toEqual([]);
});

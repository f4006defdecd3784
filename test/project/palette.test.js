import { palette } from '../../src/constants/palette';

const STATUSES = ['verified', 'changed', 'unavailable', 'unchecked', 'danger'];
const SURFACES = ['ground', 'card', 'raised'];
const PANELS = [...SURFACES, 'page', 'well', 'accentTint'];
const TEXT_GROUNDS = [
  ...PANELS,
  'highlight',
  ...STATUSES.map(status => `${status}Tint`),
];

/** The only pairs that a screen may use: a colour, its least contrast, and its grounds. */
const PAIRS = [
  ['ink', 7, TEXT_GROUNDS],
  ['inkSecondary', 4.5, TEXT_GROUNDS],
  ['accent', 4.5, [...PANELS, 'highlight']],
  ['accent', 3, ['line']],
  ['onAccent', 4.5, ['accent', 'danger']],
  ...STATUSES.map(status => [status, 4.5, [...SURFACES, `${status}Tint`]]),
  ['fieldBorder', 3, PANELS],
  ['highlightLine', 3, [...SURFACES, 'page', 'highlight']],
];

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(Object.entries(palette))('the %s palette', (_, colors) => {
  test.each(PAIRS)('keeps %s at %d:1', (token, least, grounds) => {
    const tooFaint = grounds.filter(
      ground => contrast(colors[token], colors[ground]) < least,
    );
    expect(tooFaint).toEqual([]);
  });
});

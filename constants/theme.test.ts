import { DARK_PALETTE, LIGHT_PALETTE } from './theme';

const BACKGROUNDS = ['background', 'surface', 'card', 'inset', 'accentTint'];
const STATUS_COLORS = ['accent', 'success', 'warning', 'error', 'info'];
const TEXT_COLORS = ['text', 'secondaryText', 'mutedText', ...STATUS_COLORS];

const TOKEN_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background])),
  ...STATUS_COLORS.map((background) => ['onAccent', background]),
];

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(TOKEN_PAIRS)('has a contrast of 4.5:1 for %s on %s', (text, background) => {
    expect(getContrastRatio(palette[text], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});

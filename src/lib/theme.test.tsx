import { darkTheme, lightTheme, TONES } from './theme';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...['background', 'backgroundGlow', 'surface', 'highlight'].map((background) => ({
    foreground: 'textSecondary',
    background,
  })),
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors }) => {
  it.each(TEXT_PAIRS)(
    'has 4.5:1 contrast for $foreground on $background',
    ({ foreground, background }) => {
      const luminances = [foreground, background].map((name) => getLuminance(colors[name]) + 0.05);

      expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
    },
  );
});

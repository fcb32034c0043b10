import {
  darkPalette,
  lightPalette,
  toneColors,
  type ColorName,
} from './palettes';

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'input'],
  ['primaryText', 'background'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onPrimary', 'success'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onBadge', 'badge'],
  ['onInverseSurface', 'inverseSurface'],
  ...Object.values(toneColors).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it.each(textPairs)(
    'gives %s on %s a contrast of at least 4.5',
    (foreground, background) => {
      expect(
        computeContrastRatio(palette[foreground], palette[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

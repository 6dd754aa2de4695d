import { colorsByScheme, fillColors, getLineColor, getTextColor } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLOR_NAMES = ['textPrimary', 'textSecondary', 'textTertiary', ...Object.keys(fillColors)];

describe.each(Object.entries(colorsByScheme))('in the %s theme', (_scheme, colors) => {
  describe.each(['background', 'surface', 'surfaceRaised', 'surfaceFloating'])('on %s', (surface) => {
    it.each(TEXT_COLOR_NAMES)('%s text has a contrast of 4.5', (name) => {
      expect(getContrast(getTextColor(colors, name), colors[surface])).toBeGreaterThanOrEqual(4.5);
    });
  });

  describe.each(['background', 'surface'])('in a chart on %s', (surface) => {
    it.each(Object.keys(fillColors))('a %s line has a contrast of 3', (name) => {
      expect(getContrast(getLineColor(colors, name), colors[surface])).toBeGreaterThanOrEqual(3);
    });
  });

  it.each(Object.keys(fillColors))('textOnFill has a contrast of 4.5 on %s', (name) => {
    expect(getContrast(colors[name], colors.textOnFill)).toBeGreaterThanOrEqual(4.5);
  });
});

import { colors } from './colors';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const getContrast = (lighter: string, darker: string) =>
  (getLuminance(lighter) + 0.05) / (getLuminance(darker) + 0.05);

it.each([
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'positive',
  'negative',
  'blue',
  'violet',
  'teal',
  'orange',
  'yellow',
  'lime',
])('%s has a contrast of 4.5 on the lightest surface', (name) => {
  expect(getContrast(colors[name], colors.surfaceRaised)).toBeGreaterThanOrEqual(4.5);
});

it.each(['accent', 'positive', 'negative'])('textOnFill has a contrast of 4.5 on %s', (name) => {
  expect(getContrast(colors[name], colors.textOnFill)).toBeGreaterThanOrEqual(4.5);
});

/** The same in both themes. Text on one of them is `textOnFill`. */
export const fillColors = {
  accent: '#E2B43F',
  positive: '#22C784',
  negative: '#F7655F',
  blue: '#5AA9FF',
  violet: '#A98BFF',
  teal: '#3FD0C9',
  orange: '#F59A4A',
  yellow: '#E8CF55',
  lime: '#9BD45F',
};

type FillColorName = keyof typeof fillColors;

const darkColors = {
  ...fillColors,
  background: '#07080A',
  surface: '#13151A',
  surfaceRaised: '#1C1F26',
  /** Dialogs, toasts and other surfaces that float above a screen. */
  surfaceFloating: '#1C1F26',
  border: '#262A32',
  divider: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  shadow: 'rgba(0, 0, 0, 0.64)',
  skeleton: '#1C1F26',
  controlTrack: '#343A44',
  controlThumb: '#FFFFFF',
  segmentTrack: '#13151A',
  segmentSelected: '#262A32',
  textPrimary: '#F4F6F8',
  textSecondary: '#A1AAB3',
  textTertiary: '#838D97',
  textOnFill: '#0A0B0D',
  accentText: fillColors.accent,
  positiveText: fillColors.positive,
  negativeText: fillColors.negative,
  blueText: fillColors.blue,
  violetText: fillColors.violet,
  tealText: fillColors.teal,
  orangeText: fillColors.orange,
  yellowText: fillColors.yellow,
  limeText: fillColors.lime,
  accentLine: fillColors.accent,
  positiveLine: fillColors.positive,
  negativeLine: fillColors.negative,
  blueLine: fillColors.blue,
  violetLine: fillColors.violet,
  tealLine: fillColors.teal,
  orangeLine: fillColors.orange,
  yellowLine: fillColors.yellow,
  limeLine: fillColors.lime,
};

export type Colors = Readonly<typeof darkColors>;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...fillColors,
  background: '#F7F8FA',
  surface: '#FFFFFF',
  surfaceRaised: '#ECEEF2',
  surfaceFloating: '#FFFFFF',
  border: '#DDE1E7',
  divider: 'rgba(0, 0, 0, 0.07)',
  backdrop: 'rgba(18, 21, 26, 0.4)',
  shadow: 'rgba(18, 21, 26, 0.16)',
  skeleton: '#DFE3E9',
  controlTrack: '#C4CAD3',
  controlThumb: '#FFFFFF',
  segmentTrack: '#ECEEF2',
  segmentSelected: '#FFFFFF',
  textPrimary: '#12151A',
  textSecondary: '#4A535F',
  textTertiary: '#606975',
  textOnFill: '#0A0B0D',
  accentText: '#85600A',
  positiveText: '#087347',
  negativeText: '#C02B26',
  blueText: '#1763B8',
  violetText: '#6A45CC',
  tealText: '#0A716C',
  orangeText: '#A14C06',
  yellowText: '#756400',
  limeText: '#44710F',
  accentLine: '#B8850F',
  positiveLine: '#0FA068',
  negativeLine: '#EB4D47',
  blueLine: '#2F86EB',
  violetLine: '#8F6BF5',
  tealLine: '#129E97',
  orangeLine: '#DB7318',
  yellowLine: '#A38E12',
  limeLine: '#629F21',
};

export const colorsByScheme = { dark: darkColors, light: lightColors } satisfies Record<string, Colors>;

export type ColorScheme = keyof typeof colorsByScheme;

const isFillColorName = (name: ColorName): name is FillColorName => name in fillColors;

/** The variant of `name` for text, icons and borders. It is darker than the fill in the light theme. */
export function getTextColor(colors: Colors, name: ColorName): string {
  return colors[isFillColorName(name) ? (`${name}Text` as const) : name];
}

/** The variant of `name` for a chart's lines. They need a contrast of 3, so it is between the fill and the text variant. */
export function getLineColor(colors: Colors, name: ColorName): string {
  return colors[isFillColorName(name) ? (`${name}Line` as const) : name];
}

export const SERIES_COLOR_NAMES = ['accent', 'blue', 'violet', 'teal', 'orange'] as const;

const TINT_OPACITY = 0.14;

/** `hexColor` must have the form #RRGGBB. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export function getTint(hexColor: string): string {
  return withOpacity(hexColor, TINT_OPACITY);
}

/** Maps `seed` to a series color; the same seed always gives the same color. */
export function pickSeriesColorName(seed: string): ColorName {
  const hash = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return SERIES_COLOR_NAMES[hash % SERIES_COLOR_NAMES.length] ?? 'accent';
}

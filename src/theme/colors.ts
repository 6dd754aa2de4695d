export const colors = {
  background: '#07080A',
  surface: '#13151A',
  surfaceRaised: '#1C1F26',
  border: '#262A32',
  divider: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  controlTrack: '#343A44',
  controlThumb: '#FFFFFF',
  textPrimary: '#F4F6F8',
  textSecondary: '#A1AAB3',
  textTertiary: '#838D97',
  textOnFill: '#0A0B0D',
  accent: '#E2B43F',
  positive: '#22C784',
  negative: '#F7655F',
  blue: '#5AA9FF',
  violet: '#A98BFF',
  teal: '#3FD0C9',
  orange: '#F59A4A',
  yellow: '#E8CF55',
  lime: '#9BD45F',
} as const;

export type ColorName = keyof typeof colors;

export const seriesColors = [colors.accent, colors.blue, colors.violet, colors.teal, colors.orange] as const;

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
export function pickSeriesColor(seed: string): string {
  const hash = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return seriesColors[hash % seriesColors.length] ?? colors.accent;
}

import type { SentimentBand } from '../../api/generated';
import type { ColorName } from '../../theme';

/** `from` and `to` place each band's arc on the gauge. The server decides which band a value is in. */
export const SENTIMENT_BANDS: Record<SentimentBand, { from: number; to: number; color: ColorName }> = {
  extreme_fear: { from: 0, to: 24.5, color: 'negative' },
  fear: { from: 24.5, to: 44.5, color: 'orange' },
  neutral: { from: 44.5, to: 55.5, color: 'yellow' },
  greed: { from: 55.5, to: 75.5, color: 'lime' },
  extreme_greed: { from: 75.5, to: 100, color: 'positive' },
};

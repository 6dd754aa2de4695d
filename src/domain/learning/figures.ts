/** A calculated value with the format in which a lesson shows it. */
export interface Figure {
  value: number;
  format: 'number' | 'percent' | 'signedPercent' | 'usdt' | 'signedUsdt' | 'usdPrice' | 'compactUsd';
}

/** Keyed by the names of a text's placeholders. */
export type Figures = Record<string, Figure>;

export const toNumber = (value: number): Figure => ({ value, format: 'number' });
export const toPercent = (value: number): Figure => ({ value, format: 'percent' });
export const toSignedPercent = (value: number): Figure => ({ value, format: 'signedPercent' });
export const toUsdt = (value: number): Figure => ({ value, format: 'usdt' });
export const toSignedUsdt = (value: number): Figure => ({ value, format: 'signedUsdt' });
export const toUsdPrice = (value: number): Figure => ({ value, format: 'usdPrice' });
export const toCompactUsd = (value: number): Figure => ({ value, format: 'compactUsd' });

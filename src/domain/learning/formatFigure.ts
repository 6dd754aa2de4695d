import type { createNumberFormatters } from '../../i18n/numberFormatters';
import type { Figure } from './figures';

/** Up to two decimals for a value that has no more, such as 0.25; otherwise one. */
function countDecimals(value: number): number {
  return [0, 1, 2].find((decimals) => Math.abs(value - Number(value.toFixed(decimals))) < 1e-9) ?? 1;
}

/** Lessons round USDT to whole units, and stay in USD whatever the display currency. */
export function createFigureFormatter(formatters: ReturnType<typeof createNumberFormatters>) {
  return function formatFigure({ value, format }: Figure): string {
    switch (format) {
      case 'number':
        return formatters.formatNumber(value, countDecimals(value));
      case 'percent':
        return formatters.formatPercent(value, countDecimals(value));
      case 'signedPercent':
        return formatters.formatSignedPercent(value, countDecimals(value));
      case 'usdt':
        return `${formatters.formatNumber(value)}\u00a0USDT`;
      case 'signedUsdt':
        return `${formatters.formatSignedNumber(value, 0)}\u00a0USDT`;
      case 'usdPrice':
        return formatters.formatUsdPrice(value);
      case 'compactUsd':
        return formatters.formatCompactCurrency(value, 'USD');
    }
  };
}

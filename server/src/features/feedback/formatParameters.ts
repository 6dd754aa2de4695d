import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../durations.js';
import type { Language } from '../../i18n/languages.js';

const DURATION_UNITS = [
  { unit: 'day', unitMs: DAY_MS, minDurationMs: 2 * DAY_MS, maximumFractionDigits: 1 },
  { unit: 'hour', unitMs: HOUR_MS, minDurationMs: HOUR_MS, maximumFractionDigits: 1 },
  { unit: 'minute', unitMs: MINUTE_MS, minDurationMs: MINUTE_MS, maximumFractionDigits: 0 },
];
const SECOND_UNIT = { unit: 'second', unitMs: SECOND_MS, maximumFractionDigits: 0 };

function formatParameter(name: string, value: number, language: Language): string {
  const formatNumber = (number: number, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(language, { signDisplay: 'negative', ...options }).format(number).replace('-', '−');

  if (name.endsWith('Usdt')) {
    const fractionDigits = Math.abs(value) >= 100 ? 0 : 2;
    return `${formatNumber(value, { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits })}\u00a0USDT`;
  }
  if (name.endsWith('Pct')) {
    // A share below 0.1% would otherwise read as 0%.
    const maximumFractionDigits = Math.abs(value) < 1 ? 3 : 1;
    return formatNumber(value / 100, { style: 'percent', maximumFractionDigits });
  }
  if (name.endsWith('Ms')) {
    const { unit, unitMs, maximumFractionDigits } =
      DURATION_UNITS.find(({ minDurationMs }) => value >= minDurationMs) ?? SECOND_UNIT;
    return formatNumber(value / unitMs, { style: 'unit', unit, unitDisplay: 'short', maximumFractionDigits });
  }
  return formatNumber(value, { maximumFractionDigits: 1 });
}

/** Formats each value by its name's suffix. `count` stays a number, because it selects the plural form. */
export function formatParameters(parameters: Record<string, number>, language: Language) {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      name === 'count' ? value : formatParameter(name, value, language),
    ]),
  );
}

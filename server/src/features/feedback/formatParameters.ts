import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../durations.js';
import type { Language } from '../../i18n/languages.js';
import { getTranslator } from '../../i18n/translator.js';

const DURATION_UNITS = [
  { unitMs: DAY_MS, key: 'feedback.duration.days' },
  { unitMs: HOUR_MS, key: 'feedback.duration.hours' },
  { unitMs: MINUTE_MS, key: 'feedback.duration.minutes' },
  { unitMs: SECOND_MS, key: 'feedback.duration.seconds' },
] as const;

/** The two largest units, truncated (`10 h 25 min`), as the app formats the same durations beside this text. */
function formatDuration(durationMs: number, language: Language): string {
  const translate = getTranslator(language);
  const largestIndex = DURATION_UNITS.findIndex(({ unitMs }) => durationMs >= unitMs);
  if (largestIndex === -1) return translate('feedback.duration.seconds', { value: 0 });
  let remainingMs = durationMs;
  return DURATION_UNITS.slice(largestIndex, largestIndex + 2)
    .flatMap(({ unitMs, key }) => {
      const value = Math.floor(remainingMs / unitMs);
      remainingMs %= unitMs;
      return value > 0 ? [translate(key, { value })] : [];
    })
    .join('\u00a0');
}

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
  if (name.endsWith('Ms')) return formatDuration(value, language);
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

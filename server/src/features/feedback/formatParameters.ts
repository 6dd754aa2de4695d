import { formatDuration, formatNumber, formatPercent, formatUsdtAmount } from '../../i18n/formats.js';
import type { Language } from '../../i18n/languages.js';

function formatParameter(name: string, value: number, language: Language): string {
  if (name.endsWith('Usdt')) return formatUsdtAmount(value, language);
  if (name.endsWith('Pct')) return formatPercent(value, language);
  if (name.endsWith('Ms')) return formatDuration(value, language);
  return formatNumber(value, language, { maximumFractionDigits: 1 });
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

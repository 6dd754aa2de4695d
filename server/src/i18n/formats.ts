import { LRUCache } from 'lru-cache';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../durations.js';
import type { Language } from './languages.js';
import { getTranslator } from './translator.js';

/** The same tags as the app's `CONVENTIONS`, so that server texts match the figures beside them. */
const LOCALE_TAGS: Record<Language, string> = {
  en: 'en-GB',
  tr: 'tr-TR',
  es: 'es-ES',
  fr: 'fr-FR',
  de: 'de-DE',
  it: 'it-IT',
  pt: 'pt-BR',
  nl: 'nl-NL',
};

const DURATION_UNITS = [
  { unitMs: DAY_MS, key: 'format.duration.days' },
  { unitMs: HOUR_MS, key: 'format.duration.hours' },
  { unitMs: MINUTE_MS, key: 'format.duration.minutes' },
  { unitMs: SECOND_MS, key: 'format.duration.seconds' },
] as const;

/** Constructing an `Intl` formatter costs far more than formatting with it, so each is cached by its arguments. */
function cacheFormatter<Options, Formatter extends object>(
  createFormatter: (localeTag: string, options: Options) => Formatter,
) {
  const formatters = new LRUCache<string, Formatter, () => Formatter>({
    max: 500,
    memoMethod: (_key, _staleValue, { context }) => context(),
  });
  return (language: Language, options: Options) =>
    formatters.memo(JSON.stringify([language, options]), {
      context: () => createFormatter(LOCALE_TAGS[language], options),
    });
}

// `useGrouping: 'always'` groups four-digit numbers in Spanish and Italian too, as the app does.
const getNumberFormatter = cacheFormatter(
  (localeTag, options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(localeTag, { useGrouping: 'always', signDisplay: 'negative', ...options }),
);

const getDateFormatter = cacheFormatter(
  (localeTag, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(localeTag, options),
);

export function formatNumber(value: number, language: Language, options: Intl.NumberFormatOptions = {}) {
  return getNumberFormatter(language, options).format(value).replace('-', '−');
}

/** Shows every significant digit, so that a price never appears on the wrong side of its target. */
export function formatPrice(price: number, language: Language, currency = 'USD'): string {
  return formatNumber(price, language, {
    style: 'currency',
    currency,
    // The narrow symbol of these currencies is a bare $.
    currencyDisplay: ['MXN', 'CAD', 'AUD'].includes(currency) ? 'symbol' : 'narrowSymbol',
    maximumFractionDigits: 20,
  });
}

/** Two decimals below 100 USDT, and none from there. */
export function formatUsdtAmount(amountUsdt: number, language: Language): string {
  const fractionDigits = Math.abs(amountUsdt) >= 100 ? 0 : 2;
  const options = { minimumFractionDigits: fractionDigits, maximumFractionDigits: fractionDigits };
  return `${formatNumber(amountUsdt, language, options)}\u00a0USDT`;
}

/** Three decimals below 1%, where one decimal could show a non-zero value as 0%. */
export function formatPercent(valuePct: number, language: Language): string {
  const maximumFractionDigits = Math.abs(valuePct) < 1 ? 3 : 1;
  return formatNumber(valuePct / 100, language, { style: 'percent', maximumFractionDigits });
}

/** The two largest units, truncated: `10 h 25 min`. */
export function formatDuration(durationMs: number, language: Language): string {
  const translate = getTranslator(language);
  const largestIndex = DURATION_UNITS.findIndex(({ unitMs }) => durationMs >= unitMs);
  if (largestIndex === -1) return translate('format.duration.seconds', { value: 0 });
  let remainingMs = durationMs;
  return DURATION_UNITS.slice(largestIndex, largestIndex + 2)
    .flatMap(({ unitMs, key }) => {
      const value = Math.floor(remainingMs / unitMs);
      remainingMs %= unitMs;
      return value > 0 ? [translate(key, { value })] : [];
    })
    .join('\u00a0');
}

export function formatDateTime(time: Date, language: Language, timeZone: string): string {
  const options = { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' } as const;
  return getDateFormatter(language, { ...options, timeZone }).format(time);
}

/** `date` is `YYYY-MM-DD`, and names the same day in every time zone. */
export function formatCalendarDate(date: string, language: Language): string {
  return getDateFormatter(language, { dateStyle: 'long', timeZone: 'UTC' }).format(new Date(date));
}

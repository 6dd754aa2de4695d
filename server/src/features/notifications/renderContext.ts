import type { TFunction } from 'i18next';
import { LRUCache } from 'lru-cache';
import { getTranslator } from '../../i18n/translator.js';
import type { DeviceLocale } from '../accounts/deviceLocales.js';

/** The translator and formatters of one device's language and time zone. */
export interface RenderContext extends DeviceLocale {
  t: TFunction;
  /** Shows every significant digit, so that rounding never moves a price past its target. */
  formatPrice: (price: string, currency?: string) => string;
  formatTime: (time: Date) => string;
}

function createRenderContext({ language, timeZone }: DeviceLocale): RenderContext {
  // Plain "en" would give the month before the day and a 12-hour clock.
  const locale = language === 'en' ? 'en-GB' : language;
  const priceFormats = new LRUCache<string, Intl.NumberFormat>({
    max: 50,
    memoMethod: (currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        currencyDisplay: 'narrowSymbol',
        maximumFractionDigits: 20,
      }),
  });
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  return {
    language,
    timeZone,
    t: getTranslator(language),
    formatPrice: (price, currency = 'USD') => priceFormats.memo(currency).format(Number(price)),
    formatTime: (time) => timeFormat.format(time),
  };
}

// Constructing the formatters costs far more than rendering with them.
const contextsByLocale = new LRUCache<string, RenderContext, DeviceLocale>({
  max: 500,
  memoMethod: (_key, _staleValue, { context }) => createRenderContext(context),
});

export function getRenderContext(locale: DeviceLocale): RenderContext {
  return contextsByLocale.memo(`${locale.language} ${locale.timeZone}`, { context: locale });
}

import type { TFunction } from 'i18next';
import { formatDateTime, formatPrice } from '../../i18n/formats.js';
import { getTranslator } from '../../i18n/translator.js';
import type { DeviceLocale } from '../accounts/deviceLocales.js';

/** The translator and formatters of one device's language and time zone. */
export interface RenderContext extends DeviceLocale {
  t: TFunction;
  /** Shows every significant digit, so that rounding never moves a price past its target. */
  formatPrice: (price: string, currency?: string) => string;
  formatTime: (time: Date) => string;
}

export function getRenderContext({ language, timeZone }: DeviceLocale): RenderContext {
  return {
    language,
    timeZone,
    t: getTranslator(language),
    formatPrice: (price, currency) => formatPrice(Number(price), language, currency),
    formatTime: (time) => formatDateTime(time, language, timeZone),
  };
}

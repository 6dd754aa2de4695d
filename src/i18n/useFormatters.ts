import type { i18n } from 'i18next';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayCurrencyContext, USD_DISPLAY, type DisplayCurrency } from './currencies';
import { resolveLanguage, type Language } from './languages';
import { createNumberFormatters } from './numberFormatters';
import { createTimeFormatters } from './timeFormatters';

type Formatters = ReturnType<typeof createNumberFormatters> & ReturnType<typeof createTimeFormatters>;

const formattersByDisplayCurrency = new WeakMap<DisplayCurrency, Map<Language, Formatters>>();

/** The object is the same until the active language of `instance` or `displayCurrency` changes. */
export function getFormatters(instance: i18n, displayCurrency = USD_DISPLAY): Formatters {
  const language = resolveLanguage([instance.language]);
  const formattersByLanguage =
    formattersByDisplayCurrency.get(displayCurrency) ?? new Map<Language, Formatters>();
  let formatters = formattersByLanguage.get(language);
  if (!formatters) {
    const t = instance.getFixedT(language);
    formatters = {
      ...createNumberFormatters(language, t, displayCurrency),
      ...createTimeFormatters(language, t),
    };
    formattersByDisplayCurrency.set(displayCurrency, formattersByLanguage.set(language, formatters));
  }
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n, useContext(DisplayCurrencyContext));
}

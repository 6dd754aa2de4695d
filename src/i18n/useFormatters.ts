import type { i18n } from 'i18next';
import { useTranslation } from 'react-i18next';
import { resolveLanguage, type Language } from './languages';
import { createNumberFormatters } from './numberFormatters';
import { createTimeFormatters } from './timeFormatters';

type Formatters = ReturnType<typeof createNumberFormatters> & ReturnType<typeof createTimeFormatters>;

const formattersByLanguage = new Map<Language, Formatters>();

/** Returns the formatters of the active language of `instance`; the object is the same until the language changes. */
export function getFormatters(instance: i18n): Formatters {
  const language = resolveLanguage([instance.language]);
  let formatters = formattersByLanguage.get(language);
  if (!formatters) {
    const t = instance.getFixedT(language);
    formatters = { ...createNumberFormatters(language, t), ...createTimeFormatters(language, t) };
    formattersByLanguage.set(language, formatters);
  }
  return formatters;
}

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n);
}

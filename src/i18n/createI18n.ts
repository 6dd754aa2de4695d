import 'intl-pluralrules';
import { createInstance, type BackendModule, type i18n, type ResourceKey } from 'i18next';
import { LANGUAGES, resolveLanguage, type Language } from './languages';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pt from './locales/pt.json';
import tr from './locales/tr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// babel.config.js makes these imports lazy, so a catalog is parsed only when its loader runs.
const CATALOG_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => en,
  tr: () => tr,
  es: () => es,
  fr: () => fr,
  de: () => de,
  it: () => it,
  pt: () => pt,
  nl: () => nl,
};

const bundledCatalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (languageTag, _namespace, callback) =>
    callback(null, CATALOG_LOADERS[resolveLanguage([languageTag])]()),
};

/** Returns an instance that is ready synchronously. */
export function createI18n(language: Language): i18n {
  const instance = createInstance().use(bundledCatalogBackend);
  void instance.init({
    lng: language,
    supportedLngs: LANGUAGES,
    // catalogs.test.ts keeps every catalog complete, so loading English for missing keys would be wasted work.
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return instance;
}

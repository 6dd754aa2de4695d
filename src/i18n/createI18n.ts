import 'intl-pluralrules';
import {
  createInstance,
  type BackendModule,
  type CustomTypeOptions,
  type i18n,
  type ResourceKey,
} from 'i18next';
import { LANGUAGES, resolveLanguage, type Language } from './languages';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import deLessons from './locales/lessons/de.json';
import enLessons from './locales/lessons/en.json';
import esLessons from './locales/lessons/es.json';
import frLessons from './locales/lessons/fr.json';
import itLessons from './locales/lessons/it.json';
import nlLessons from './locales/lessons/nl.json';
import ptLessons from './locales/lessons/pt.json';
import trLessons from './locales/lessons/tr.json';
import nl from './locales/nl.json';
import pt from './locales/pt.json';
import tr from './locales/tr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; lessons: typeof enLessons };
  }
}

// babel.config.js makes these imports lazy, so a catalog is parsed only when its loader runs.
const CATALOG_LOADERS: Record<Language, { translation: () => ResourceKey; lessons: () => typeof enLessons }> =
  {
    en: { translation: () => en, lessons: () => enLessons },
    tr: { translation: () => tr, lessons: () => trLessons },
    es: { translation: () => es, lessons: () => esLessons },
    fr: { translation: () => fr, lessons: () => frLessons },
    de: { translation: () => de, lessons: () => deLessons },
    it: { translation: () => it, lessons: () => itLessons },
    pt: { translation: () => pt, lessons: () => ptLessons },
    nl: { translation: () => nl, lessons: () => nlLessons },
  };

const bundledCatalogBackend: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (languageTag, namespace: keyof CustomTypeOptions['resources'], callback) =>
    callback(null, CATALOG_LOADERS[resolveLanguage([languageTag])][namespace]()),
};

/** Returns an instance that is ready synchronously. It loads the `lessons` namespace only on request. */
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

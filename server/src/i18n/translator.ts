import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from './languages.js';
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };
import it from './locales/it.json' with { type: 'json' };
import nl from './locales/nl.json' with { type: 'json' };
import pt from './locales/pt.json' with { type: 'json' };
import tr from './locales/tr.json' with { type: 'json' };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type ErrorCode = WithoutPluralSuffix<keyof typeof en.errors>;

export const translations = { en, tr, es, fr, de, it, pt, nl } satisfies Record<Language, object>;

const i18n = createInstance();
await i18n.init({
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(translations).map(([language, translation]) => [language, { translation }]),
  ),
  // The result is plain text; an HTML template escapes it where it is inserted.
  interpolation: { escapeValue: false },
});

// The clones share the resources. Their `t` takes half the time of `getFixedT`, which copies its options on each call.
const translators = new Map(LANGUAGES.map((lng) => [lng, i18n.cloneInstance({ lng, initAsync: false }).t]));

export function getTranslator(language: Language): TFunction {
  return translators.get(language) ?? i18n.t;
}

export const LANGUAGES = ['en', 'tr', 'es', 'fr', 'de', 'it', 'pt', 'nl'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
};

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the first supported language among BCP 47 `languageTags` in order of preference, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map((tag) => tag.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ?? 'en';
}

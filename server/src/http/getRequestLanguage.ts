import type { Request } from 'express';
import { LANGUAGES, languageSchema, type Language } from '../i18n/languages.js';

const requestLanguageSchema = languageSchema.catch('en');

export function getRequestLanguage(request: Request): Language {
  // The app sends exactly one supported language, which needs no negotiation.
  const header = request.headers['accept-language'] ?? 'en';
  return (
    LANGUAGES.find((language) => language === header) ??
    requestLanguageSchema.parse(request.acceptsLanguages(...LANGUAGES))
  );
}

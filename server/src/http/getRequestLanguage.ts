import type { Request } from 'express';
import { LANGUAGES, languageSchema, type Language } from '../i18n/languages.js';

const requestLanguageSchema = languageSchema.catch('en');

export function getRequestLanguage(request: Request): Language {
  return requestLanguageSchema.parse(request.acceptsLanguages(...LANGUAGES));
}

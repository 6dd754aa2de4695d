import type { Request } from 'express';
import { LANGUAGES, languageSchema, type Language } from '../i18n/languages.js';

export function getRequestLanguage(request: Request): Language {
  return languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES));
}

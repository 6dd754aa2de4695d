import { z } from 'zod';

export const LANGUAGES = ['en', 'tr', 'es', 'fr', 'de', 'it', 'pt', 'nl'] as const;

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;

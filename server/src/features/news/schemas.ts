import { z } from 'zod';
import { coinIdSchema, createPageLimitSchema, timestampSchema } from '../../http/schemas.js';
import { LANGUAGES, languageSchema } from '../../i18n/languages.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
const MAX_FILTER_COIN_COUNT = 500;
const MAX_SEARCH_LENGTH = 100;

const relatedNewsItemSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    source: z.string(),
    url: z.string(),
    publishedAt: timestampSchema,
  })
  .meta({ id: 'RelatedNewsItem' });

export const newsItemSchema = relatedNewsItemSchema
  .extend({
    clusterId: z.uuid(),
    summary: z.string(),
    imageUrl: z.string().nullable(),
    language: languageSchema,
    coinTags: z.array(z.string()),
    breaking: z.boolean(),
    analysis: z.boolean(),
    relatedItems: z.array(relatedNewsItemSchema).describe("Other publishers' articles on the same story"),
  })
  .meta({ id: 'NewsItem' });

export type NewsItem = z.infer<typeof newsItemSchema>;

const commaSeparatedSchema = z.string().transform((text) => text.split(','));

export const newsQuerySchema = z.object({
  coinId: commaSeparatedSchema
    .pipe(z.array(coinIdSchema).max(MAX_FILTER_COIN_COUNT))
    .optional()
    .describe('Comma-separated coin ids; a story must have one of them'),
  language: commaSeparatedSchema
    .pipe(z.array(languageSchema).max(LANGUAGES.length))
    .optional()
    .describe('Comma-separated language codes; all languages when absent'),
  analysis: z.stringbool().optional(),
  search: z.string().trim().max(MAX_SEARCH_LENGTH).optional(),
  cursor: z.string().optional(),
  limit: createPageLimitSchema(DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE),
});

export type NewsQuery = z.infer<typeof newsQuerySchema>;

export const newsPageSchema = z
  .object({ items: z.array(newsItemSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'NewsPage' });

export const savedNewsSchema = z.object({ items: z.array(newsItemSchema) }).meta({ id: 'SavedNews' });

export const newsPreferencesSchema = z
  .object({
    alertsEnabled: z.boolean().describe('Whether breaking news is pushed'),
    languages: z
      .array(languageSchema)
      .min(1)
      .max(LANGUAGES.length)
      .nullable()
      .describe("Null stands for the user's language and English"),
  })
  .meta({ id: 'NewsPreferences' });

export type NewsPreferences = z.infer<typeof newsPreferencesSchema>;

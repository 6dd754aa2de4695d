import { sql, type SQL } from 'drizzle-orm';
import type { Language } from '../../i18n/languages.js';
import { normalizePhrase, splitFoldedWords } from './words.js';

const TEXT_SEARCH_CONFIGS: Record<Language, string> = {
  en: 'english',
  tr: 'turkish',
  es: 'spanish',
  fr: 'french',
  de: 'german',
  it: 'italian',
  pt: 'portuguese',
  nl: 'dutch',
};

const MAX_TERM_COUNT = 8;
/** A shorter prefix would match a large part of the index. */
const MIN_PREFIX_LENGTH = 3;

/** Holds each word folded, for prefix matches, and stemmed, so that "hacks" finds "hacked". */
export function createSearchVector(text: string, language: Language): SQL {
  const phrase = normalizePhrase(text);
  return sql`strip(to_tsvector('simple', ${phrase}) || to_tsvector(${TEXT_SEARCH_CONFIGS[language]}::regconfig, ${phrase}))`;
}

/**
 * Matches text that has every word of `search`; the last word may be incomplete. The terms hold
 * only letters and digits, so they cannot contain tsquery operators.
 */
export function createSearchQuery(search: string, languages: readonly Language[]): SQL {
  const terms = splitFoldedWords(search).slice(0, MAX_TERM_COUNT);
  const phrase = terms.join(' ');
  const isLastTermPrefix = (terms.at(-1)?.length ?? 0) >= MIN_PREFIX_LENGTH;
  const literalQuery = sql`to_tsquery('simple', ${terms.join(' & ') + (isLastTermPrefix ? ':*' : '')})`;
  const stemmedQueries = languages.map(
    (language) => sql`plainto_tsquery(${TEXT_SEARCH_CONFIGS[language]}::regconfig, ${phrase})`,
  );
  return sql`(${sql.join([literalQuery, ...stemmedQueries], sql` || `)})`;
}

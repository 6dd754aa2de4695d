import { sql, type SQL } from 'drizzle-orm';
import type { Language } from '../../i18n/languages.js';
import type { NewsItemRow } from './tables.js';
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

const MIN_PREFIX_LENGTH = 3;
const MAX_PREFIX_LENGTH = 12;

function listPrefixes(word: string): string[] {
  const letters = [...word].slice(0, MAX_PREFIX_LENGTH);
  return letters.map((_letter, index) => letters.slice(0, index + 1).join('')).slice(MIN_PREFIX_LENGTH - 1);
}

/**
 * Holds each word folded and stemmed, so that "hacks" finds "hacked", and the prefixes of title
 * words. A `:*` query would need no stored prefixes, but the planner overestimates its matches
 * and then scans the whole table for a rare word.
 */
export function createSearchVector(items: NewsItemRow[], language: Language): SQL {
  const words = normalizePhrase(items.map((item) => `${item.title} ${item.summary}`).join(' '));
  const prefixes = items
    .flatMap((item) => splitFoldedWords(item.title))
    .flatMap(listPrefixes)
    .join(' ');
  return sql`strip(to_tsvector('simple', ${`${words} ${prefixes}`}) || to_tsvector(${TEXT_SEARCH_CONFIGS[language]}::regconfig, ${words}))`;
}

/** Matches text that has every word of `search`, as typed or stemmed in one of `languages`. */
export function createSearchQuery(search: string, languages: readonly Language[]): SQL {
  const words = normalizePhrase(search);
  const configs = ['simple', ...languages.map((language) => TEXT_SEARCH_CONFIGS[language])];
  const queries = configs.map((config) => sql`plainto_tsquery(${config}::regconfig, ${words})`);
  return sql`(${sql.join(queries, sql` || `)})`;
}

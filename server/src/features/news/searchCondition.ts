import { and, arrayOverlaps, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Language } from '../../i18n/languages.js';
import { listCoinNames } from './coinRepository.js';
import { createSearchQuery } from './searchText.js';
import { newsClusters } from './tables.js';
import { normalizePhrase, splitFoldedWords } from './words.js';

/** Matches the clusters that have every word of `search`. A coin's name or symbol also matches that coin's tag. */
export async function createSearchCondition(
  database: Database,
  search: string,
  languages: readonly Language[],
): Promise<SQL | undefined> {
  const words = splitFoldedWords(search);
  const coinNames = await listCoinNames(database, [normalizePhrase(search), ...words]);

  function matchTag(phrase: string): SQL | undefined {
    const coinIds = coinNames.filter(({ names }) => names.includes(phrase)).map(({ id }) => id);
    return coinIds.length > 0 ? arrayOverlaps(newsClusters.coinTags, coinIds) : undefined;
  }
  const matchPhrase = (phrase: string) =>
    or(sql`${newsClusters.searchVector} @@ ${createSearchQuery(phrase, languages)}`, matchTag(phrase));

  const hasCoinAmongWords = words.length > 1 && words.some(matchTag);
  return or(
    matchPhrase(normalizePhrase(search)),
    hasCoinAmongWords ? and(...words.map(matchPhrase)) : undefined,
  );
}

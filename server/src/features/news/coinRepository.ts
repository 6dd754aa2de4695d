import { and, gte, inArray, lte, or, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { selectStatistic } from '../markets/coinRepository.js';
import { MAX_FEED_AGE_MS } from '../markets/quoteRules.js';
import { coins } from '../markets/tables.js';
import { MAX_MAJOR_COIN_RANK, MIN_HOURLY_MOVE_PCT } from './breaking/breakingRule.js';
import { buildCoinIndex, type CoinIndex } from './tagging/coinIndex.js';
import { COIN_ALIASES } from './tagging/vocabulary.js';
import { normalizePhrase } from './words.js';

/** An index of the listed coins. It is empty until the first price poll. */
export async function loadCoinIndex(database: Database): Promise<CoinIndex> {
  const rows = await database
    .select({ id: coins.id, name: coins.name, symbol: coins.symbol, rank: coins.rank })
    .from(coins);
  return buildCoinIndex(rows.flatMap(({ rank, ...coin }) => (rank === null ? [] : { ...coin, rank })));
}

/** The top-ranked coins whose price has moved enough in the last hour to make a cluster breaking. */
export async function listMovingCoinIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .select({ id: coins.id })
    .from(coins)
    .where(
      and(
        lte(coins.rank, MAX_MAJOR_COIN_RANK),
        gte(coins.feedUpdatedAt, new Date(now.getTime() - MAX_FEED_AGE_MS)),
        gte(sql`abs(${selectStatistic('change1hPct')})`, MIN_HOURLY_MOVE_PCT),
      ),
    );
  return rows.map((row) => row.id);
}

export async function hasMajorCoin(database: Database, coinIds: string[]): Promise<boolean> {
  return (
    (await database.$count(coins, and(inArray(coins.id, coinIds), lte(coins.rank, MAX_MAJOR_COIN_RANK)))) > 0
  );
}

const ALIASES_BY_COIN_ID = new Map(
  Object.entries(COIN_ALIASES).map(([id, aliases]) => [id, aliases.map(normalizePhrase)]),
);

/** The coins whose id, name, symbol or alias is one of the normalized `phrases`, with those names normalized. */
export async function listCoinNames(database: Database, phrases: string[]) {
  const aliasedIds = [...ALIASES_BY_COIN_ID]
    .filter(([, aliases]) => aliases.some((alias) => phrases.includes(alias)))
    .map(([id]) => id);
  const rows = await database
    .select({ id: coins.id, name: coins.name, symbol: coins.symbol })
    .from(coins)
    .where(
      or(
        inArray(sql`lower(${coins.symbol})`, phrases),
        inArray(sql`translate(lower(${coins.name}), '.-', '  ')`, phrases),
        inArray(coins.id, [...aliasedIds, ...phrases.map((phrase) => phrase.replaceAll(' ', '-'))]),
      ),
    );
  return rows.map(({ id, name, symbol }) => ({
    id,
    names: [...[id, name, symbol].map(normalizePhrase), ...(ALIASES_BY_COIN_ID.get(id) ?? [])],
  }));
}

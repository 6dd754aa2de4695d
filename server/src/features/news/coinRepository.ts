import { and, gte, lte, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { selectStatistic } from '../markets/coinRepository.js';
import { MAX_FEED_AGE_MS } from '../markets/quoteRules.js';
import { coins } from '../markets/tables.js';
import { MAX_MOVING_COIN_RANK, MIN_HOURLY_MOVE_PCT } from './breaking/breakingRule.js';
import { buildCoinIndex, type CoinIndex } from './tagging/coinIndex.js';

/** An index of the listed coins. It is empty until the first price poll. */
export async function loadCoinIndex(database: Database): Promise<CoinIndex> {
  const rows = await database
    .select({ id: coins.id, name: coins.name, symbol: coins.symbol, rank: coins.rank })
    .from(coins);
  return buildCoinIndex(rows.flatMap(({ rank, ...coin }) => (rank === null ? [] : { ...coin, rank })));
}

/** The top-ranked coins whose price has moved enough in the last hour to make a story breaking. */
export async function listMovingCoinIds(database: Database, now: Date): Promise<string[]> {
  const rows = await database
    .select({ id: coins.id })
    .from(coins)
    .where(
      and(
        lte(coins.rank, MAX_MOVING_COIN_RANK),
        gte(coins.feedUpdatedAt, new Date(now.getTime() - MAX_FEED_AGE_MS)),
        gte(sql`abs(${selectStatistic('change1hPct')})`, MIN_HOURLY_MOVE_PCT),
      ),
    );
  return rows.map((row) => row.id);
}

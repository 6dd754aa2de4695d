import { eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { FeedStatistics } from '../../gateways/priceSource.js';
import { ApiError } from '../../http/ApiError.js';
import { coins, sparklines } from './tables.js';

/** A column expression for a query on `coins`. */
export const selectStatistic = (field: Exclude<keyof FeedStatistics, `${string}At`>) =>
  sql<number | null>`(${coins.statistics} ->> ${field})::float8`;

const listColumns = {
  id: coins.id,
  symbol: coins.symbol,
  name: coins.name,
  logoUrl: coins.logoUrl,
  rank: coins.rank,
  priceUsd: coins.priceUsd,
  marketCapUsd: coins.marketCapUsd,
  volume24hUsd: coins.volume24hUsd,
  change1hPct: selectStatistic('change1hPct'),
  change24hPct: coins.change24hPct,
  change7dPct: selectStatistic('change7dPct'),
  change30dPct: selectStatistic('change30dPct'),
  quotedAt: coins.quotedAt,
  feedUpdatedAt: coins.feedUpdatedAt,
  sparkline: sparklines.levels,
  sparklineRangePct: sparklines.rangePct,
};

function selectCoins(database: Database, condition: SQL) {
  return database
    .select(listColumns)
    .from(coins)
    .leftJoin(sparklines, eq(sparklines.coinId, coins.id))
    .where(condition)
    .orderBy(coins.rank, coins.id);
}

export type ListedCoin = Awaited<ReturnType<typeof selectCoins>>[number];

export const findListedCoins = (database: Database): Promise<ListedCoin[]> =>
  selectCoins(database, isNotNull(coins.rank));

export const findCoins = (database: Database, coinIds: string[]): Promise<ListedCoin[]> =>
  selectCoins(database, inArray(coins.id, coinIds));

/** Throws a 404 for an unknown `coinId`. */
export async function getCoin(database: Database, coinId: string) {
  const [coin] = await database
    .select({ ...listColumns, statistics: coins.statistics })
    .from(coins)
    .leftJoin(sparklines, eq(sparklines.coinId, coins.id))
    .where(eq(coins.id, coinId));
  if (!coin) throw new ApiError(404, 'coin_not_found');
  return coin;
}

export type StoredCoin = Awaited<ReturnType<typeof getCoin>>;

import { desc, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { coins, type CoinRow } from '../markets/tables.js';
import { sentimentReadings } from '../sentiment/tables.js';

export type OrderQuote = Pick<
  CoinRow,
  | 'id'
  | 'symbol'
  | 'priceUsd'
  | 'rank'
  | 'change24hPct'
  | 'quotedAt'
  | 'feedUpdatedAt'
  | 'pendingFeedUpdatedAt'
>;

export interface OrderMarket {
  /** One for each requested coin that exists. */
  quotes: OrderQuote[];
  fearGreedValue: number | null;
}

export async function loadOrderMarket(database: Database, coinIds: string[]): Promise<OrderMarket> {
  const latestReading = database
    .select({ value: sentimentReadings.value })
    .from(sentimentReadings)
    .orderBy(desc(sentimentReadings.hour))
    .limit(1);
  const quotes = await database
    .select({
      id: coins.id,
      symbol: coins.symbol,
      priceUsd: coins.priceUsd,
      rank: coins.rank,
      change24hPct: coins.change24hPct,
      quotedAt: coins.quotedAt,
      feedUpdatedAt: coins.feedUpdatedAt,
      pendingFeedUpdatedAt: coins.pendingFeedUpdatedAt,
      fearGreedValue: sql<number | null>`${latestReading}`,
    })
    .from(coins)
    .where(inArray(coins.id, coinIds));
  return { quotes, fearGreedValue: quotes[0]?.fearGreedValue ?? null };
}

export function getMarketQuote({ quotes }: OrderMarket, coinId: string): OrderQuote {
  const quote = quotes.find(({ id }) => id === coinId);
  if (!quote) throw new ApiError(404, 'coin_not_found');
  return quote;
}

export async function loadQuote(database: Database, coinId: string): Promise<OrderQuote> {
  return getMarketQuote(await loadOrderMarket(database, [coinId]), coinId);
}

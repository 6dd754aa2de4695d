import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { BITCOIN_ID } from '../markets/marketOverview.js';
import { coins, type CoinRow } from '../markets/tables.js';
import type { PositionSnapshot } from './tables.js';

const { id, symbol, priceUsd, rank, change24hPct, quotedAt, feedUpdatedAt, pendingFeedUpdatedAt } = coins;
const quoteColumns = {
  id,
  symbol,
  priceUsd,
  rank,
  change24hPct,
  quotedAt,
  feedUpdatedAt,
  pendingFeedUpdatedAt,
};

export type OrderQuote = Pick<CoinRow, keyof typeof quoteColumns>;

export interface OrderMarket {
  quote: OrderQuote;
  /** The user's positions in coins other than that of `quote`, oldest first. */
  otherPositions: PositionSnapshot[];
  bitcoinPriceUsd: string | null;
  fearGreedValue: number | null;
}

/** One statement, so all prices are from the same snapshot. */
export async function loadOrderMarket(
  database: Database,
  userId: string,
  coinId: string,
): Promise<OrderMarket> {
  const [market] = await database
    .select({
      quote: quoteColumns,
      otherPositions: sql<PositionSnapshot[]>`(
        SELECT coalesce(json_agg(json_build_object(
          'coinId', coin_id, 'quantity', quantity::text, 'priceUsd', held.price_usd::text) ORDER BY entry_at, trade.id), '[]')
        FROM mock_trades AS trade JOIN coins AS held ON held.id = coin_id
        WHERE user_id = ${userId} AND status = 'open' AND coin_id <> ${coinId})`,
      bitcoinPriceUsd: sql<string | null>`(SELECT price_usd FROM coins WHERE id = ${BITCOIN_ID})`,
      fearGreedValue: sql<number | null>`(SELECT value FROM sentiment_readings ORDER BY hour DESC LIMIT 1)`,
    })
    .from(coins)
    .where(eq(coins.id, coinId));
  if (!market) throw new ApiError(404, 'coin_not_found');
  return market;
}

export async function loadQuote(database: Database, coinId: string): Promise<OrderQuote> {
  const [quote] = await database.select(quoteColumns).from(coins).where(eq(coins.id, coinId));
  if (!quote) throw new ApiError(404, 'coin_not_found');
  return quote;
}

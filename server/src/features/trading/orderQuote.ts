import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { coins, type CoinRow } from '../markets/tables.js';

const { id, symbol, priceUsd, rank, change24hPct, quotedAt, feedUpdatedAt, pendingFeedUpdatedAt } = coins;
export const quoteColumns = {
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

export async function loadQuote(database: Database, coinId: string): Promise<OrderQuote> {
  const [quote] = await database.select(quoteColumns).from(coins).where(eq(coins.id, coinId));
  if (!quote) throw new ApiError(404, 'coin_not_found');
  return quote;
}

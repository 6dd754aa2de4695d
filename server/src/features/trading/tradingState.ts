import { and, eq, sql } from 'drizzle-orm';
import { createRowSubquery } from '../../db/createRowSubquery.js';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { BITCOIN_ID } from '../markets/marketOverview.js';
import { coins } from '../markets/tables.js';
import { createInitialAccount } from './accountRepository.js';
import { quoteColumns, type OrderQuote } from './orderQuote.js';
import {
  mockAccounts,
  mockTrades,
  openTradeCondition,
  type MockAccountRow,
  type MockTradeRow,
  type PositionSnapshot,
} from './tables.js';

/** What an order in one coin depends on. */
export interface TradingState {
  account: MockAccountRow;
  quote: OrderQuote;
  /** The user's position in the coin of `quote`. */
  position: MockTradeRow | null;
  /** The user's positions in other coins, oldest first. */
  otherPositions: PositionSnapshot[];
  bitcoinPriceUsd: string | null;
  fearGreedValue: number | null;
}

const selectAccount = createRowSubquery(mockAccounts);
const selectTrade = createRowSubquery(mockTrades);

/** One statement, so all prices are from the same snapshot. */
export async function loadTradingState(
  transaction: Database,
  userId: string,
  coinId: string,
): Promise<TradingState> {
  const [state] = await transaction
    .select({
      account: selectAccount(eq(mockAccounts.userId, userId)),
      quote: quoteColumns,
      position: selectTrade(
        and(eq(mockTrades.userId, userId), eq(mockTrades.coinId, coinId), openTradeCondition),
      ),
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
  if (!state) throw new ApiError(404, 'coin_not_found');
  return { ...state, account: state.account ?? createInitialAccount(userId) };
}

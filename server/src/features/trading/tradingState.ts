import type { Database } from '../../db/database.js';
import { getAccount } from './accountRepository.js';
import { loadOrderMarket, type OrderMarket } from './orderMarket.js';
import { findPosition } from './positionRepository.js';
import type { MockAccountRow, MockTradeRow } from './tables.js';

/** What an order in one coin depends on. */
export interface TradingState extends OrderMarket {
  account: MockAccountRow;
  /** The user's position in the ordered coin. */
  position: MockTradeRow | undefined;
}

export async function loadTradingState(
  transaction: Database,
  userId: string,
  coinId: string,
): Promise<TradingState> {
  return {
    account: await getAccount(transaction, userId),
    position: await findPosition(transaction, userId, coinId),
    ...(await loadOrderMarket(transaction, userId, coinId)),
  };
}

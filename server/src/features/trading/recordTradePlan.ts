import type { Database } from '../../db/database.js';
import { recordActivity } from '../progress/recordActivity.js';
import type { XpLine } from '../progress/schemas.js';
import type { MockTradeRow } from './tables.js';

/** Counts an open position that has a stop toward tasks and achievements, once per position. */
export async function recordTradePlan(
  transaction: Database,
  trade: MockTradeRow,
  now: Date,
): Promise<XpLine[]> {
  if (trade.status !== 'open' || trade.stopPriceUsd === null) return [];
  return recordActivity(
    transaction,
    trade.userId,
    { type: 'trade_planned', tradeId: trade.id, costUsdt: trade.costUsdt },
    now,
  );
}

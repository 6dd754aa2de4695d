import { calculateEntryPrice } from './orderArithmetic.js';
import type { MockOrder, MockTrade } from './schemas.js';
import type { MockOrderRow, MockTradeRow } from './tables.js';

export function serializeTrade(row: MockTradeRow): MockTrade {
  return {
    id: row.id,
    coinId: row.coinId,
    side: 'long',
    status: row.status,
    quantity: row.quantity,
    costUsdt: row.costUsdt,
    entryPrice: calculateEntryPrice(row),
    entryAt: row.entryAt.toISOString(),
    exitPrice: row.exitPrice,
    exitAt: row.exitAt?.toISOString() ?? null,
    pnlUsdt: row.pnlUsdt,
    maxFavorableExcursion: {
      pnlUsdt: row.maxFavorableExcursionUsdt,
      priceUsd: row.maxFavorablePrice,
      time: row.maxFavorableAt.toISOString(),
    },
    maxAdverseExcursion: {
      pnlUsdt: row.maxAdverseExcursionUsdt,
      priceUsd: row.maxAdversePrice,
      time: row.maxAdverseAt.toISOString(),
    },
  };
}

/** The response schema strips the columns that it does not list. */
export const serializeOrder = (row: MockOrderRow): MockOrder => ({
  ...row,
  filledAt: row.filledAt.toISOString(),
});

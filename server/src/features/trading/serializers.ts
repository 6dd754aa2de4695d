import { calculateEntryPrice } from './orderArithmetic.js';
import { calculatePlannedRisk, calculateRMultiple, isPlanFollowed } from './planRules.js';
import type { LimitOrder, MockOrder, MockTrade, OrderReceipt } from './schemas.js';
import type { MockLimitOrderRow, MockOrderRow, MockTradeRow } from './tables.js';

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
      returnPct: row.maxFavorableReturnPct,
      priceUsd: row.maxFavorablePrice,
      time: row.maxFavorableAt.toISOString(),
    },
    maxAdverseExcursion: {
      pnlUsdt: row.maxAdverseExcursionUsdt,
      returnPct: row.maxAdverseReturnPct,
      priceUsd: row.maxAdversePrice,
      time: row.maxAdverseAt.toISOString(),
    },
    exitReason: row.exitReason,
    stopPriceUsd: row.stopPriceUsd,
    targetPriceUsd: row.targetPriceUsd,
    setupTag: row.setupTag,
    entryNote: row.entryNote,
    exitNote: row.exitNote,
    firstStopPriceUsd: row.firstStopPriceUsd,
    wasStopLowered: row.wasStopLowered,
    wasStopRemoved: row.wasStopRemoved,
    isPlanFollowed: isPlanFollowed(row),
    plannedRiskUsdt: calculatePlannedRisk(row),
    rMultiple: calculateRMultiple(row),
  };
}

/** The response schema strips the columns that it does not list. */
export const serializeOrder = (row: MockOrderRow): MockOrder => ({
  ...row,
  filledAt: row.filledAt.toISOString(),
});

export const serializeLimitOrder = (row: MockLimitOrderRow): LimitOrder => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
});

export const serializeReceipt = ({
  order,
  trade,
}: {
  order: MockOrderRow;
  trade: MockTradeRow;
}): OrderReceipt => ({
  order: serializeOrder(order),
  trade: serializeTrade(trade),
  cashUsdt: order.cashAfterUsdt,
  xpLines: order.xpLines,
});

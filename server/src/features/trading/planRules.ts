import { Big } from '../../decimal.js';
import type { MockTradeRow } from './tables.js';

type PlannedTrade = Pick<MockTradeRow, 'quantity' | 'costUsdt' | 'firstStopPriceUsd'>;
type StopHistory = Pick<MockTradeRow, 'firstStopPriceUsd' | 'wasStopLowered' | 'wasStopRemoved'>;

/** `(entryPrice − firstStopPriceUsd) × quantity`, or null without a stop below the entry price. */
export function calculatePlannedRisk({ quantity, costUsdt, firstStopPriceUsd }: PlannedTrade): string | null {
  if (firstStopPriceUsd === null) return null;
  const riskUsdt = Big(costUsdt).minus(Big(quantity).times(firstStopPriceUsd));
  return riskUsdt.gt('0') ? riskUsdt.toFixed() : null;
}

export function calculateRMultiple(trade: PlannedTrade & Pick<MockTradeRow, 'pnlUsdt'>): number | null {
  const riskUsdt = calculatePlannedRisk(trade);
  if (riskUsdt === null || trade.pnlUsdt === null) return null;
  return Number(Big(trade.pnlUsdt).div(riskUsdt).round(2).toFixed());
}

export const isPlanFollowed = ({ firstStopPriceUsd, wasStopLowered, wasStopRemoved }: StopHistory) =>
  firstStopPriceUsd !== null && !wasStopLowered && !wasStopRemoved;

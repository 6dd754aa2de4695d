import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import type { MockTradeRow } from './tables.js';

export type ExitPlan = Pick<MockTradeRow, 'stopPriceUsd' | 'targetPriceUsd'>;
/** An exit plan with the reason for the buy. */
export type TradePlan = ExitPlan & Pick<MockTradeRow, 'setupTag' | 'entryNote'>;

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

/** The plan of a request, in which every field is optional. */
export const readTradePlan = (fields: Partial<TradePlan>): TradePlan => ({
  stopPriceUsd: fields.stopPriceUsd ? Big(fields.stopPriceUsd).toFixed() : null,
  targetPriceUsd: fields.targetPriceUsd ? Big(fields.targetPriceUsd).toFixed() : null,
  setupTag: fields.setupTag ?? null,
  entryNote: fields.entryNote?.trim() || null,
});

/** Throws an ApiError unless the stop is below `priceUsd` and the target above it. */
export function checkExitPlan(plan: ExitPlan, priceUsd: string): void {
  const exit = findReachedExit(plan, priceUsd);
  if (exit) throw new ApiError(422, exit.type === 'stop' ? 'stop_not_below_price' : 'target_not_above_price');
}

export function findReachedExit({ stopPriceUsd, targetPriceUsd }: ExitPlan, priceUsd: string) {
  if (stopPriceUsd !== null && Big(priceUsd).lte(stopPriceUsd))
    return { type: 'stop', triggerPriceUsd: stopPriceUsd } as const;
  if (targetPriceUsd !== null && Big(priceUsd).gte(targetPriceUsd))
    return { type: 'target', triggerPriceUsd: targetPriceUsd } as const;
  return undefined;
}

export function replaceExitPlan(
  position: MockTradeRow,
  { stopPriceUsd, targetPriceUsd }: ExitPlan,
): MockTradeRow {
  const previousStop = position.stopPriceUsd;
  return {
    ...position,
    stopPriceUsd,
    targetPriceUsd,
    firstStopPriceUsd: position.firstStopPriceUsd ?? stopPriceUsd,
    wasStopLowered:
      position.wasStopLowered ||
      (previousStop !== null && stopPriceUsd !== null && Big(stopPriceUsd).lt(previousStop)),
    wasStopRemoved: position.wasStopRemoved || (previousStop !== null && stopPriceUsd === null),
  };
}

/** A further buy keeps the position's exit plan, tag and note, except those that it brings itself. */
export function mergeTradePlan(position: MockTradeRow, plan: TradePlan): MockTradeRow {
  const hasExitPlan = plan.stopPriceUsd !== null || plan.targetPriceUsd !== null;
  return {
    ...(hasExitPlan ? replaceExitPlan(position, plan) : position),
    setupTag: plan.setupTag ?? position.setupTag,
    entryNote: plan.entryNote ?? position.entryNote,
  };
}

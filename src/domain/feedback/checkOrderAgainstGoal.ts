import type { MockTrade, PracticeGoal } from '../../api/generated';

export type GoalOrder = {
  amountUsdt: number;
  /** The current price, or the limit of a limit order. */
  priceUsd: number;
  stopPriceUsd: number | null;
  targetPriceUsd: number | null;
  hasSetupTag: boolean;
  hasEntryNote: boolean;
};

export type GoalOrderContext = {
  /** The open position that the buy would join. */
  position: MockTrade | undefined;
  equityUsdt: number;
  change24hPct: number | null;
  rank: number | null;
  nowMs: number;
};

/** As on the server, a share that rounds to its limit is within it. */
const isWithinLimit = (sharePct: number, limitPct: number) => Math.round(10 * sharePct) / 10 <= limitPct;

/** Whether the trade would keep to `goal` if it closed right after `order`. A buy without a plan keeps its position's. */
export function checkOrderAgainstGoal(
  { rule, limits, minCostUsdt, pauseEndsAt }: PracticeGoal,
  order: GoalOrder,
  { position, equityUsdt, change24hPct, rank, nowMs }: GoalOrderContext,
): 'compliant' | 'noncompliant' | 'not_counted' | 'undecided' {
  const costUsdt = Number(position?.costUsdt ?? 0) + order.amountUsdt;
  if (Math.round(100 * costUsdt) / 100 < minCostUsdt) return 'not_counted';
  // This goal depends on a note that is written after the sell.
  if (rule === 'note_market_comparison') return 'undecided';

  const quantity = Number(position?.quantity ?? 0) + order.amountUsdt / order.priceUsd;
  const firstStopPriceUsd = position?.firstStopPriceUsd ?? order.stopPriceUsd;
  const hasStop = firstStopPriceUsd !== null;
  const isNewPlan = order.stopPriceUsd !== null || order.targetPriceUsd !== null;
  const hasTarget = (isNewPlan ? order.targetPriceUsd : (position?.targetPriceUsd ?? null)) !== null;
  const isStopLowered =
    Boolean(position?.wasStopLowered || position?.wasStopRemoved) ||
    (isNewPlan && (order.stopPriceUsd ?? 0) < Number(position?.stopPriceUsd ?? 0));
  const hasEntryNote = order.hasEntryNote || Boolean(position?.entryNote);
  const riskUsdt = costUsdt - quantity * Number(firstStopPriceUsd);

  const complianceByRule: Record<typeof rule, boolean> = {
    set_stop: hasStop,
    keep_stop: hasStop && !isStopLowered,
    set_target: hasTarget,
    hold_to_target: hasTarget,
    limit_risk: hasStop && isWithinLimit((100 * riskUsdt) / equityUsdt, limits.maxRiskPct),
    limit_size: isWithinLimit((100 * quantity * order.priceUsd) / equityUsdt, limits.maxPositionPct),
    pause_after_loss: pauseEndsAt === null || nowMs >= Date.parse(pauseEndsAt),
    avoid_spike: (change24hPct ?? 0) < limits.maxRisePct,
    large_coins: rank !== null && rank <= limits.maxRank,
    give_reason: hasEntryNote || order.hasSetupTag || Boolean(position?.setupTag),
    note_duration: hasEntryNote,
  };
  return complianceByRule[rule] ? 'compliant' : 'noncompliant';
}

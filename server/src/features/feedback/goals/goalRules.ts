import { POST_LOSS_WINDOW_MS } from '../../trading/limits.js';
import { isEarlyExit, isRiskExcessive, RISK_LIMIT_PCT } from '../rules/planRules.js';
import { ADVISED_POSITION_PCT, isSmallCapTrade, SMALL_CAP_RANK } from '../rules/sizingRules.js';
import { isMomentumEntry, MOMENTUM_RISE_PCT } from '../rules/timingRules.js';
import type { AnalyzedTrade, FindingCode } from '../tradeAnalyzer.js';
import { getMaxEquitySharePct, hasReason } from '../tradeMetrics.js';

export const GOAL_TRADE_COUNT = 5;
export const GOAL_REQUIRED_COUNT = 4;
export const MIN_GOAL_COST_USDT = 100;

export const GOAL_RULES = [
  'set_stop',
  'keep_stop',
  'set_target',
  'hold_to_target',
  'limit_risk',
  'limit_size',
  'pause_after_loss',
  'avoid_spike',
  'large_coins',
  'give_reason',
  'note_duration',
  'note_market_comparison',
] as const;
export const GOAL_STATUSES = ['in_progress', 'met', 'missed'] as const;

export type GoalRule = (typeof GOAL_RULES)[number];

export const GOAL_LIMITS = {
  maxRiskPct: RISK_LIMIT_PCT,
  maxPositionPct: ADVISED_POSITION_PCT,
  pauseMs: POST_LOSS_WINDOW_MS,
  maxRisePct: MOMENTUM_RISE_PCT,
  maxRank: SMALL_CAP_RANK,
};

export const GOAL_RULE_BY_FINDING: Record<FindingCode, GoalRule> = {
  disposition_effect: 'keep_stop',
  post_loss_size_increase: 'pause_after_loss',
  stop_lowered: 'keep_stop',
  large_loss: 'set_stop',
  position_concentration: 'limit_size',
  excessive_risk: 'limit_risk',
  overtrading: 'give_reason',
  momentum_entry: 'avoid_spike',
  low_profit_capture: 'set_target',
  negative_expectancy: 'keep_stop',
  frequent_losses: 'give_reason',
  missing_stop: 'set_stop',
  early_exit: 'hold_to_target',
  small_cap_exposure: 'large_coins',
  benchmark_return: 'note_market_comparison',
  position_size: 'limit_size',
  exit_efficiency: 'set_target',
  holding_time: 'note_duration',
};

interface LossExit {
  tradeId: string;
  exitAt: Date;
}

/** Stored with a feedback as JSON. */
export interface GoalProgress {
  rule: GoalRule;
  status: (typeof GOAL_STATUSES)[number];
  /** One for each counted trade so far, oldest first. */
  results: { tradeId: string; isCompliant: boolean }[];
}

/** A share that rounds to the limit is within it, because the price can move between the form and the fill. */
const SIZE_TOLERANCE_PCT = 0.05;

function hasBuyAfterLoss({ id, buys }: AnalyzedTrade, lossExits: LossExit[]): boolean {
  return buys.some(({ filledAt }) =>
    lossExits.some(({ tradeId, exitAt }) => {
      const delayMs = filledAt.getTime() - exitAt.getTime();
      return tradeId !== id && delayMs >= 0 && delayMs < POST_LOSS_WINDOW_MS;
    }),
  );
}

const COMPLIANCE_CHECKS: Record<GoalRule, (trade: AnalyzedTrade, lossExits: LossExit[]) => boolean> = {
  set_stop: (trade) => trade.hasStop,
  keep_stop: (trade) => trade.hasStop && !trade.isStopLowered,
  set_target: (trade) => trade.targetPnlUsdt !== null,
  hold_to_target: (trade) => trade.targetPnlUsdt !== null && !isEarlyExit(trade),
  limit_risk: (trade) => trade.hasStop && !isRiskExcessive(trade),
  limit_size: (trade) => getMaxEquitySharePct(trade) < ADVISED_POSITION_PCT + SIZE_TOLERANCE_PCT,
  pause_after_loss: (trade, lossExits) => !hasBuyAfterLoss(trade, lossExits),
  avoid_spike: (trade) => !isMomentumEntry(trade),
  large_coins: (trade) => !isSmallCapTrade(trade),
  give_reason: hasReason,
  note_duration: (trade) => trade.hasEntryNote,
  note_market_comparison: (trade) => trade.hasExitNote,
};

/** `trades` are the counted trades so far, oldest first, and at most `GOAL_TRADE_COUNT`. */
export function gradeGoal(rule: GoalRule, trades: AnalyzedTrade[], lossExits: LossExit[]): GoalProgress {
  const results = trades.map((trade) => ({
    tradeId: trade.id,
    isCompliant: COMPLIANCE_CHECKS[rule](trade, lossExits),
  }));
  if (results.length < GOAL_TRADE_COUNT) return { rule, status: 'in_progress', results };
  const compliantCount = results.filter(({ isCompliant }) => isCompliant).length;
  return { rule, status: compliantCount >= GOAL_REQUIRED_COUNT ? 'met' : 'missed', results };
}

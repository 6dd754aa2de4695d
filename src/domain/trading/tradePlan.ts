import Big from 'big.js';
import { clamp } from '../clamp';
import type { MockTrade } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import { roundDownToCents } from './orderSize';
import { valuePosition, type TradeSize } from './valuation';

export type ExitPlan = Pick<MockTrade, 'stopPriceUsd' | 'targetPriceUsd'>;
export type ExitLevel = keyof ExitPlan;
/** An exit plan with the reason for the buy. */
export type TradePlan = ExitPlan & Pick<MockTrade, 'setupTag' | 'entryNote'>;

export const EMPTY_PLAN: TradePlan = {
  stopPriceUsd: null,
  targetPriceUsd: null,
  setupTag: null,
  entryNote: null,
};

const EXIT_LEVELS: ExitLevel[] = ['stopPriceUsd', 'targetPriceUsd'];
const LEVEL_SIGNIFICANT_DIGITS = 4;
const DAYS_PER_YEAR = 365;
const DEFAULT_DAILY_MOVE_PCT = 3;
const SUGGESTED_STOP_DAILY_MOVES = 1.5;
const SUGGESTED_STOP_PCT_RANGE = { min: 1, max: 25 };
const SUGGESTED_REWARD_TO_RISK = 2;

export const hasExitPlan = ({ stopPriceUsd, targetPriceUsd }: ExitPlan) =>
  stopPriceUsd !== null || targetPriceUsd !== null;

export const getTradePlan = ({
  stopPriceUsd,
  targetPriceUsd,
  setupTag,
  entryNote,
}: TradePlan): TradePlan => ({ stopPriceUsd, targetPriceUsd, setupTag, entryNote });

export const getChangedLevels = (storedPlan: ExitPlan, plan: ExitPlan): Partial<ExitPlan> =>
  Object.fromEntries(
    EXIT_LEVELS.filter((level) => !Big(plan[level] ?? '0').eq(storedPlan[level] ?? '0')).map((level) => [
      level,
      plan[level],
    ]),
  );

/** A stop is valid between 0 and `priceUsd`, and a target above `priceUsd`. */
export const isLevelValid = (level: ExitLevel, levelUsd: string, priceUsd: string) =>
  level === 'stopPriceUsd' ? Big(levelUsd).gt('0') && Big(levelUsd).lt(priceUsd) : Big(levelUsd).gt(priceUsd);

export const calculateDistancePct = (levelUsd: string, priceUsd: string) =>
  calculateChangePct(Number(priceUsd), Number(levelUsd));

/** `value` as a valid level: a multiple of the last of `priceUsd`'s four leading digits, on the level's side of it. */
export function snapLevel(level: ExitLevel, value: number, priceUsd: string): string {
  const step = Big(`1e${Big(priceUsd).e + 1 - LEVEL_SIGNIFICANT_DIGITS}`);
  const priceInSteps = Number(Big(priceUsd).div(step).toFixed());
  const valueInSteps = Math.round(value / Number(step.toFixed()));
  const stepCount =
    level === 'stopPriceUsd'
      ? Math.max(1, Math.min(valueInSteps, Math.ceil(priceInSteps) - 1))
      : Math.max(valueInSteps, Math.floor(priceInSteps) + 1);
  return step.times(String(stepCount)).toFixed();
}

/** One standard deviation of the daily return. */
export const calculateDailyMovePct = (annualVolatilityPct: number) =>
  annualVolatilityPct / Math.sqrt(DAYS_PER_YEAR);

/** Starting values for the form: a stop beyond the usual daily move, and a target twice as far away. */
export function suggestExitPlan(priceUsd: string, dailyMovePct = DEFAULT_DAILY_MOVE_PCT): ExitPlan {
  const { min, max } = SUGGESTED_STOP_PCT_RANGE;
  const stopRatio = clamp(SUGGESTED_STOP_DAILY_MOVES * dailyMovePct, min, max) / 100;
  const price = Number(priceUsd);
  return {
    stopPriceUsd: snapLevel('stopPriceUsd', price * (1 - stopRatio), priceUsd),
    targetPriceUsd: snapLevel('targetPriceUsd', price * (1 + SUGGESTED_REWARD_TO_RISK * stopRatio), priceUsd),
  };
}

export interface PlanOutcome {
  stopPnlUsdt: string | null;
  targetPnlUsdt: string | null;
  rewardToRisk: number | null;
}

/** Assumes a fill at each level. Without a `size` there is no P/L, and the ratio is that of a buy at `priceUsd`. */
export function calculatePlanOutcome(
  plan: ExitPlan,
  priceUsd: string,
  size: TradeSize | undefined,
): PlanOutcome {
  const calculatePnl = (levelUsd: string | null) =>
    levelUsd && valuePosition(size ?? { quantity: '1', costUsdt: priceUsd }, levelUsd).pnlUsdt;
  const stopPnlUsdt = calculatePnl(plan.stopPriceUsd);
  const targetPnlUsdt = calculatePnl(plan.targetPriceUsd);
  const hasRiskAndReward = Number(stopPnlUsdt) < 0 && Number(targetPnlUsdt) > 0;
  const rewardToRisk = hasRiskAndReward ? -Number(targetPnlUsdt) / Number(stopPnlUsdt) : null;
  return size
    ? { stopPnlUsdt, targetPnlUsdt, rewardToRisk }
    : { stopPnlUsdt: null, targetPnlUsdt: null, rewardToRisk };
}

/** The position after a buy: an exit plan closes all of it. Undefined when that is empty. */
export function addTradeSizes(...sizes: (TradeSize | undefined)[]): TradeSize | undefined {
  const sumField = (field: keyof TradeSize) =>
    sizes.reduce((total, size) => total.plus(size?.[field] ?? '0'), Big('0'));
  const quantity = sumField('quantity');
  return quantity.gt('0')
    ? { quantity: quantity.toFixed(), costUsdt: sumField('costUsdt').toFixed() }
    : undefined;
}

interface RiskSizing {
  riskPct: number;
  equityUsdt: string;
  availableUsdt: string;
  priceUsd: string;
  /** Below `priceUsd`. */
  stopPriceUsd: string;
}

/** The amount of a buy that loses `riskPct` of the equity at the stop, within the available cash. */
export function calculateRiskAmount({
  riskPct,
  equityUsdt,
  availableUsdt,
  priceUsd,
  stopPriceUsd,
}: RiskSizing) {
  const amountUsdt = Big(equityUsdt)
    .times(String(riskPct))
    .times(priceUsd)
    .div(Big(priceUsd).minus(stopPriceUsd).times('100'));
  const isCapped = amountUsdt.gt(availableUsdt);
  return { amountUsdt: roundDownToCents(isCapped ? availableUsdt : amountUsdt), isCapped };
}

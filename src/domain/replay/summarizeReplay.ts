import type { ReplayCandle } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import { getCandle, LAST_DAY } from './candles';
import { findLargestMove } from './largestMove';
import { calculateMaxDrawdownPct } from './maxDrawdown';
import { calculateRandomBaseline } from './randomBaseline';
import { REPLAY_CASH_USDT, simulateReplay, type ReplayDecision } from './simulateReplay';

export function summarizeReplay(
  candles: readonly ReplayCandle[],
  decisions: readonly ReplayDecision[],
  seed: number,
) {
  const { trades, equityUsdt, dailyEquitiesUsdt } = simulateReplay(candles, decisions, LAST_DAY);
  const returnPct = calculateChangePct(REPLAY_CASH_USDT, equityUsdt);
  return {
    startDate: getCandle(candles, 1).date,
    endDate: getCandle(candles, LAST_DAY).date,
    trades,
    returnPct,
    holdingReturnPct: calculateChangePct(getCandle(candles, 0).close, getCandle(candles, LAST_DAY).close),
    maxDrawdownPct: calculateMaxDrawdownPct(dailyEquitiesUsdt),
    largestMove: findLargestMove(candles, trades),
    randomBaseline: calculateRandomBaseline(candles, trades, returnPct, seed),
  };
}

export type ReplaySummary = ReturnType<typeof summarizeReplay>;

import { least, range } from 'd3-array';
import type { ReplayCandle } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import { getCandle, LAST_DAY } from './candles';
import { calculateRandomBaseline } from './randomBaseline';
import { REPLAY_CASH_USDT, simulateReplay, type ReplayDecision, type ReplayTrade } from './simulateReplay';

/** The largest decline from an earlier high, as a percentage of 0 or less. */
function calculateMaxDrawdownPct(equities: readonly number[]): number {
  let highestEquity = 0;
  let maxDrawdownPct = 0;
  for (const equity of equities) {
    highestEquity = Math.max(highestEquity, equity);
    maxDrawdownPct = Math.min(maxDrawdownPct, calculateChangePct(highestEquity, equity));
  }
  return maxDrawdownPct;
}

/** What the user's position was on `day`: open to the close, sold by its plan during the day, or absent. */
function getExposure(trades: readonly ReplayTrade[], day: number) {
  const trade = trades.find(({ buys, exit }) => buys.some((buy) => buy.day < day) && exit.day >= day);
  if (!trade) return 'none';
  const { reason } = trade.exit;
  return trade.exit.day === day && (reason === 'stop' || reason === 'target') ? reason : 'held';
}

function findWorstDay(candles: readonly ReplayCandle[], trades: readonly ReplayTrade[]) {
  const getChangePct = (day: number) =>
    calculateChangePct(getCandle(candles, day - 1).close, getCandle(candles, day).close);
  const day = least(range(1, LAST_DAY + 1), getChangePct) ?? LAST_DAY;
  return { changePct: getChangePct(day), exposure: getExposure(trades, day) } as const;
}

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
    worstDay: findWorstDay(candles, trades),
    randomBaseline: calculateRandomBaseline(candles, trades, returnPct, seed),
  };
}

export type ReplaySummary = ReturnType<typeof summarizeReplay>;

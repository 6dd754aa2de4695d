import { greatest, range } from 'd3-array';
import type { ReplayCandle } from '../../api/generated';
import { calculateChangePct } from '../changePct';
import { getCandle, LAST_DAY } from './candles';
import type { ReplayTrade } from './simulateReplay';

type Exposure =
  | { type: 'noTrade' | 'notBought' | 'held' | 'stop' | 'target' }
  | { type: 'stoppedEarlier' | 'soldEarlier'; dayCount: number };

/** The user's position on `day`. A buy or a manual sell fills at the close, and a stop or target during its day. */
function getExposure(trades: readonly ReplayTrade[], day: number): Exposure {
  const exit = trades.filter(({ buys }) => buys.some((buy) => buy.day < day)).at(-1)?.exit;
  if (!exit) return { type: trades.length === 0 ? 'noTrade' : 'notBought' };
  const { reason } = exit;
  if (exit.day < day)
    return { type: reason === 'stop' ? 'stoppedEarlier' : 'soldEarlier', dayCount: day - exit.day };
  return { type: exit.day === day && (reason === 'stop' || reason === 'target') ? reason : 'held' };
}

/** The largest move of one day, up or down, and the user's position on that day. */
export function findLargestMove(candles: readonly ReplayCandle[], trades: readonly ReplayTrade[]) {
  const getChangePct = (day: number) =>
    calculateChangePct(getCandle(candles, day - 1).close, getCandle(candles, day).close);
  // On a logarithmic scale a fall equals the rise that undoes it.
  const day =
    greatest(range(1, LAST_DAY + 1), (candidate) => Math.abs(Math.log1p(getChangePct(candidate) / 100))) ??
    LAST_DAY;
  return { changePct: getChangePct(day), exposure: getExposure(trades, day) };
}

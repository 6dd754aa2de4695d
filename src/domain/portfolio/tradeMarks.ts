import Big from 'big.js';
import { groups } from 'd3-array';
import type { Transaction } from '../../api/generated';

const MAX_MARK_COUNT_PER_SIDE = 16;

export interface TradeMark {
  side: Transaction['side'];
  /** The time and the date of the first trade. */
  timeMs: number;
  date: string;
  quantity: Big;
}

/** A trade without a time is drawn at noon, or now if that is earlier. */
const getTimeMs = ({ date, time }: Transaction, endMs: number) =>
  Math.min(endMs, new Date(`${date}T${time ?? '12:00:00'}`).getTime());

/** The buys and sells of a coin from `startMs` on. Trades of one side that would overlap on a chart are summed. */
export function createTradeMarks(
  coinId: string,
  transactions: readonly Transaction[],
  [startMs, endMs]: readonly [number, number],
): { marks: TradeMark[]; earlierTradeCount: number } {
  const intervalMs = (endMs - startMs) / MAX_MARK_COUNT_PER_SIDE;
  const trades = transactions
    .filter((transaction) => transaction.coinId === coinId && transaction.kind === 'trade')
    .map((trade) => ({
      side: trade.side,
      date: trade.date,
      timeMs: getTimeMs(trade, endMs),
      quantity: new Big(trade.quantity),
    }))
    .sort((first, second) => first.timeMs - second.timeMs);
  const shownTrades = trades.filter(({ timeMs }) => timeMs >= startMs);
  const marks = groups(
    shownTrades,
    ({ side, timeMs }) => `${side} ${Math.floor((timeMs - startMs) / intervalMs)}`,
  ).map(([, nearMarks]) =>
    nearMarks.reduce((sum, { quantity }) => ({ ...sum, quantity: sum.quantity.plus(quantity) })),
  );
  return { marks, earlierTradeCount: trades.length - shownTrades.length };
}

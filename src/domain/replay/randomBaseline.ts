import { ascending, range, shuffler, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { ReplayCandle } from '../../api/generated';
import { getCandle, LAST_DAY } from './candles';
import type { ReplayTrade } from './simulateReplay';

export const RANDOM_TRADER_COUNT = 1000;

/** Above this, random traders have too few days to differ in. */
export const MAX_HELD_DAY_COUNT = 80;

/** Returns that differ by less are equal apart from floating-point rounding. */
const TIE_TOLERANCE_PCT = 1e-7;

/** A trade without its dates. */
interface TradeShape {
  heldDayCount: number;
  buys: { dayOffset: number; equityShare: number }[];
}

interface RandomBaseline {
  returnsPct: number[];
  /** The share of `returnsPct` below the user's return, from 0 to 100. Ties count half. */
  percentile: number;
}

function toTradeShape({ buys, exit, entryEquityUsdt }: ReplayTrade): TradeShape {
  const entryDay = buys[0]?.day ?? exit.day;
  return {
    heldDayCount: exit.day - entryDay,
    buys: buys.map(({ day, amountUsdt }) => ({
      dayOffset: day - entryDay,
      equityShare: amountUsdt / entryEquityUsdt,
    })),
  };
}

const countHeldDays = (trades: readonly ReplayTrade[]) =>
  sum(trades, (trade) => toTradeShape(trade).heldDayCount);

/** Every arrangement of `shapes` that does not overlap is equally likely. */
function simulateRandomTrader(
  candles: readonly ReplayCandle[],
  shapes: TradeShape[],
  shuffle: ReturnType<typeof shuffler>,
): number {
  const idleDayCount = LAST_DAY - sum(shapes, (shape) => shape.heldDayCount);
  // The trades' indices in a random sequence of trades and idle days.
  const sequenceIndices = shuffle(range(idleDayCount + shapes.length))
    .slice(0, shapes.length)
    .sort(ascending);
  let growthFactor = 1;
  let earlierHeldDayCount = 0;
  shuffle([...shapes]).forEach(({ heldDayCount, buys }, tradeIndex) => {
    const entryDay = Number(sequenceIndices[tradeIndex]) - tradeIndex + earlierHeldDayCount;
    const exitPrice = getCandle(candles, entryDay + heldDayCount).close;
    growthFactor *=
      1 +
      sum(
        buys,
        ({ dayOffset, equityShare }) =>
          equityShare * (exitPrice / getCandle(candles, entryDay + dayOffset).close - 1),
      );
    earlierHeldDayCount += heldDayCount;
  });
  return (growthFactor - 1) * 100;
}

/**
 * Ranks `returnPct` among traders who make the same `trades` on random days. `seed` is from 0 to 1.
 * Null without a trade, and when the trades cover nearly the whole period.
 */
export function calculateRandomBaseline(
  candles: readonly ReplayCandle[],
  trades: readonly ReplayTrade[],
  returnPct: number,
  seed: number,
): RandomBaseline | null {
  if (trades.length === 0 || countHeldDays(trades) > MAX_HELD_DAY_COUNT) return null;
  const shapes = trades.map(toTradeShape);
  const shuffle = shuffler(randomLcg(seed));
  const returnsPct = range(RANDOM_TRADER_COUNT).map(() => simulateRandomTrader(candles, shapes, shuffle));
  const beatenCount = sum(returnsPct, (randomReturnPct) => {
    if (Math.abs(returnPct - randomReturnPct) < TIE_TOLERANCE_PCT) return 0.5;
    return returnPct > randomReturnPct ? 1 : 0;
  });
  return { returnsPct, percentile: (100 * beatenCount) / RANDOM_TRADER_COUNT };
}

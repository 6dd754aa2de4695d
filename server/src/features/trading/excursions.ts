import { Big } from '../../decimal.js';
import { calculateSell } from './orderArithmetic.js';
import type { MockTradeRow } from './tables.js';

function recordFirstStopReached(trade: MockTradeRow, priceUsd: string): MockTradeRow {
  const isReached = trade.firstStopPriceUsd !== null && Big(priceUsd).lte(trade.firstStopPriceUsd);
  return isReached ? { ...trade, wasFirstStopReached: true } : trade;
}

/** `position` with `priceUsd` at `time` recorded, if that is its best or worst moment so far or reaches its first stop. */
export function recordExcursion(position: MockTradeRow, priceUsd: string, time: Date): MockTradeRow {
  const trade = recordFirstStopReached(position, priceUsd);
  const { pnlUsdt } = calculateSell(trade, priceUsd);
  const returnPct = (100 * Number(pnlUsdt)) / Number(trade.costUsdt);
  if (Big(pnlUsdt).gt(trade.maxFavorableExcursionUsdt)) {
    return {
      ...trade,
      maxFavorableExcursionUsdt: pnlUsdt,
      maxFavorableReturnPct: returnPct,
      maxFavorablePrice: priceUsd,
      maxFavorableAt: time,
    };
  }
  if (Big(pnlUsdt).lt(trade.maxAdverseExcursionUsdt)) {
    return {
      ...trade,
      maxAdverseExcursionUsdt: pnlUsdt,
      maxAdverseReturnPct: returnPct,
      maxAdversePrice: priceUsd,
      maxAdverseAt: time,
      // The cost only grows, so a new lowest return is always a new lowest P/L too.
      worstReturnPct: Math.min(trade.worstReturnPct, returnPct),
    };
  }
  return trade;
}

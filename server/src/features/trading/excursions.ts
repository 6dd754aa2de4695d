import { Big } from '../../decimal.js';
import { calculateSell } from './orderArithmetic.js';
import type { MockTradeRow } from './tables.js';

/** `trade` with `priceUsd` at `time` recorded, if that is its best or worst moment so far. */
export function recordExcursion(trade: MockTradeRow, priceUsd: string, time: Date): MockTradeRow {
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

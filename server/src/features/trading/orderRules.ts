import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import { isQuoteExpired, isQuoteTradable, MAX_QUOTE_AGE_MS } from '../markets/quoteRules.js';
import { MAX_ORDER_COUNT, MAX_POSITION_COUNT, MAX_SLIPPAGE_RATIO } from './limits.js';
import type { OrderQuote } from './orderQuote.js';
import type { OrderRequest } from './schemas.js';
import type { TradingState } from './tradingState.js';

/** Throws an ApiError unless `request` may fill at `quote`. */
export function checkQuote(request: OrderRequest, quote: OrderQuote, now: Date): { isAtLastQuote: boolean } {
  if (request.side === 'sell' && isQuoteExpired(quote, now)) return { isAtLastQuote: true };
  if (!isQuoteTradable(quote, now)) throw new ApiError(409, 'coin_not_tradable');
  if (now.getTime() - Date.parse(request.quotedAt) > MAX_QUOTE_AGE_MS) {
    throw new ApiError(409, 'order_quote_expired');
  }
  return { isAtLastQuote: false };
}

export function checkExpectedPrice({ side, expectedPriceUsd }: OrderRequest, priceUsd: string): void {
  if (expectedPriceUsd === undefined) return;
  const riseUsd = Big(priceUsd).minus(expectedPriceUsd);
  const slippageUsd = side === 'buy' ? riseUsd : riseUsd.neg();
  if (slippageUsd.gt(Big(expectedPriceUsd).times(MAX_SLIPPAGE_RATIO))) throw new ApiError(409, 'price_moved');
}

export function checkBuyLimits({ account, position, otherPositions }: TradingState): void {
  if (account.orderCount >= MAX_ORDER_COUNT) throw new ApiError(422, 'order_limit_reached');
  if (!position && otherPositions.length >= MAX_POSITION_COUNT) {
    throw new ApiError(422, 'position_limit_reached', { limit: MAX_POSITION_COUNT });
  }
}

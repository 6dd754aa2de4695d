import { ApiError } from '../../http/ApiError.js';
import { checkRequestNotCanceled } from './canceledRequests.js';
import { fillOrder, type OrderTerms } from './fillOrder.js';
import { findWaitingOrders } from './limitOrders/limitOrderRepository.js';
import { calculateReservedCash } from './orderArithmetic.js';
import { findOrderWithTrade } from './orderRepository.js';
import { checkExpectedPrice, checkQuote } from './orderRules.js';
import { checkExitPlan, readTradePlan } from './planRules.js';
import { runAccountWrite } from './runAccountWrite.js';
import type { OrderReceipt, OrderRequest } from './schemas.js';
import { serializeReceipt } from './serializers.js';
import { loadTradingState } from './tradingState.js';
import type { TradingDependencies } from './tradingTransaction.js';

/** Fills an order at the current quote. A repeated `request.id` changes nothing. */
export function placeOrder(
  dependencies: TradingDependencies,
  userId: string,
  request: OrderRequest,
): Promise<OrderReceipt> {
  const { id, coinId } = request;
  return runAccountWrite(dependencies, userId, async (transaction) => {
    const earlier = await findOrderWithTrade(transaction, userId, id);
    if (earlier) {
      if (earlier.order.side !== request.side || earlier.trade.coinId !== coinId)
        throw new ApiError(409, 'order_id_reused');
      return serializeReceipt(earlier);
    }
    await checkRequestNotCanceled(transaction, userId, id);

    const state = await loadTradingState(transaction, userId, coinId);
    const { quote } = state;
    const now = dependencies.clock.now();
    const { isAtLastQuote } = checkQuote(request, quote, now);
    checkExpectedPrice(request, quote.priceUsd);

    const marketTerms = {
      id,
      type: 'market',
      triggerPriceUsd: null,
      isAtLastQuote,
      filledAt: now,
    } as const;
    let terms: OrderTerms = { ...marketTerms, side: 'sell' };
    if (request.side === 'buy') {
      const plan = readTradePlan(request);
      checkExitPlan(plan, quote.priceUsd);
      const reservedUsdt = calculateReservedCash(await findWaitingOrders(transaction, userId, now));
      terms = { ...marketTerms, side: 'buy', size: request, plan, reservedUsdt };
    }
    return serializeReceipt(await fillOrder(transaction, state, terms, now));
  });
}

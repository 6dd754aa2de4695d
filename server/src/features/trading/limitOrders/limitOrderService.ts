import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Big } from '../../../decimal.js';
import { ApiError } from '../../../http/ApiError.js';
import { ignoreDeletedUser } from '../../accounts/userTransaction.js';
import { isQuoteTradable } from '../../markets/quoteRules.js';
import { loadAccountState } from '../accountService.js';
import { checkRequestNotCanceled } from '../canceledRequests.js';
import { LIMIT_ORDER_LIFETIME_MS, MAX_WAITING_ORDER_COUNT } from '../limits.js';
import { calculateBuy, calculateReservedCash } from '../orderArithmetic.js';
import { notifyOfUnfilledOrder } from '../orderNotifications.js';
import { checkBuyLimits } from '../orderRules.js';
import { checkExitPlan, readTradePlan } from '../planRules.js';
import { runAccountWrite } from '../runAccountWrite.js';
import type { LimitOrder, LimitOrderRequest, MockAccount } from '../schemas.js';
import { loadTradingState } from '../tradingState.js';
import type { TradingDependencies } from '../tradingTransaction.js';
import {
  findLimitOrder,
  findUserIdsWithOverdueOrders,
  findWaitingOrders,
  markOverdueOrdersExpired,
  upsertLimitOrder,
} from './limitOrderRepository.js';

const TERM_FIELDS = [
  'coinId',
  'limitPriceUsd',
  'amountUsdt',
  'stopPriceUsd',
  'targetPriceUsd',
  'setupTag',
  'entryNote',
] as const;

type LimitOrderTerms = Pick<LimitOrder, (typeof TERM_FIELDS)[number]>;

const hasSameTerms = (first: LimitOrderTerms, second: LimitOrderTerms) =>
  TERM_FIELDS.every((field) => first[field] === second[field]);

/** Creates the order, or replaces it while it waits. An edit keeps the expiry. */
export function saveLimitOrder(
  dependencies: TradingDependencies,
  userId: string,
  id: string,
  request: LimitOrderRequest,
): Promise<MockAccount> {
  const { coinId, previous } = request;
  const limitPriceUsd = Big(request.limitPriceUsd).toFixed();
  const amountUsdt = Big(request.amountUsdt).toFixed();
  const terms = { ...readTradePlan(request), coinId, limitPriceUsd, amountUsdt };

  return runAccountWrite(dependencies, userId, async (transaction) => {
    const now = dependencies.clock.now();
    const stored = await findLimitOrder(transaction, userId, id);
    if (stored?.status === 'filled') throw new ApiError(409, 'limit_order_filled');
    if (stored && (stored.status !== 'waiting' || stored.expiresAt <= now))
      throw new ApiError(409, 'limit_order_ended');
    // A repeated edit finds its own terms stored.
    if (stored && previous && !hasSameTerms(stored, previous) && !hasSameTerms(stored, terms))
      throw new ApiError(409, 'limit_order_changed');
    await checkRequestNotCanceled(transaction, userId, id);

    const state = await loadTradingState(transaction, userId, coinId);
    const { account, quote } = state;
    if (!isQuoteTradable(quote, now)) throw new ApiError(409, 'coin_not_tradable');
    if (Big(limitPriceUsd).gte(quote.priceUsd)) throw new ApiError(422, 'limit_not_below_price');
    checkExitPlan(terms, limitPriceUsd);
    checkBuyLimits(state);

    const otherOrders = (await findWaitingOrders(transaction, userId, now)).filter(
      (order) => order.id !== id,
    );
    if (otherOrders.length >= MAX_WAITING_ORDER_COUNT)
      throw new ApiError(422, 'waiting_order_limit_reached', { limit: MAX_WAITING_ORDER_COUNT });
    // Throws the refusal that a fill at limitPriceUsd would get.
    calculateBuy(
      { amountUsdt },
      limitPriceUsd,
      Big(account.cashUsdt).minus(calculateReservedCash(otherOrders)).toFixed(),
    );

    const createdAt = stored?.createdAt ?? now;
    const expiresAt = addMilliseconds(createdAt, LIMIT_ORDER_LIFETIME_MS);
    await upsertLimitOrder(transaction, {
      ...terms,
      userId,
      id,
      status: 'waiting',
      createdAt,
      expiresAt,
    });
    return loadAccountState(transaction, userId, now);
  });
}

/** Succeeds for an unknown or ended order, but not for a filled one, whose buy the user must learn of. */
export function cancelLimitOrder(
  dependencies: TradingDependencies,
  userId: string,
  id: string,
): Promise<MockAccount> {
  return runAccountWrite(dependencies, userId, async (transaction) => {
    const order = await findLimitOrder(transaction, userId, id);
    if (order?.status === 'filled') throw new ApiError(409, 'limit_order_filled');
    if (order?.status === 'waiting') await upsertLimitOrder(transaction, { ...order, status: 'canceled' });
    return loadAccountState(transaction, userId, dependencies.clock.now());
  });
}

export async function expireLimitOrders(dependencies: TradingDependencies): Promise<void> {
  const now = dependencies.clock.now();
  for (const userId of await findUserIdsWithOverdueOrders(dependencies.database, now)) {
    await runAccountWrite(dependencies, userId, async (transaction) => {
      for (const order of await markOverdueOrdersExpired(transaction, userId, now))
        await notifyOfUnfilledOrder(transaction, order, 'expired', now);
    }).catch(ignoreDeletedUser);
  }
}

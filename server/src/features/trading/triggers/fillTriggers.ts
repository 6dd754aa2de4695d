import { randomUUID } from 'node:crypto';
import { max } from 'date-fns/max';
import pLimit from 'p-limit';
import type { Database } from '../../../db/database.js';
import { Big } from '../../../decimal.js';
import { ApiError } from '../../../http/ApiError.js';
import { ignoreDeletedUser } from '../../accounts/userTransaction.js';
import { BITCOIN_ID } from '../../markets/marketOverview.js';
import { fillOrder } from '../fillOrder.js';
import type { BuyTerms } from '../fills.js';
import { findLimitOrder, findWaitingOrders, upsertLimitOrder } from '../limitOrders/limitOrderRepository.js';
import { calculateReservedCash } from '../orderArithmetic.js';
import { notifyOfUnfilledOrder } from '../orderNotifications.js';
import { findReachedExit, readTradePlan } from '../planRules.js';
import type { OrderTriggerRow } from '../tables.js';
import { loadTradingState, type TradingState } from '../tradingState.js';
import { runInTradingTransaction, type TradingDependencies } from '../tradingTransaction.js';
import { notifyOfFills } from './notifyOfFills.js';
import { deleteTriggers, findTriggeredUserIds } from './triggerRepository.js';

/** Concurrent jobs can select the same user, which costs an empty SQL transaction. Small batches rarely overlap. */
const USER_BATCH_SIZE = 100;

/** Shared by the concurrent jobs of a process, so that fills never occupy more than 6 database connections. */
const fillLimit = pLimit(6);

type TriggeredTerms = { triggerPriceUsd: string } & (
  ({ side: 'buy'; type: 'limit' } & BuyTerms) | { side: 'sell'; type: 'stop' | 'target' }
);

/** The user's state, with the trigger's quote in place of the coin's current one. */
async function loadStateAtTrigger(
  transaction: Database,
  { userId, coinId, priceUsd, quotedAt }: OrderTriggerRow,
): Promise<TradingState> {
  const state = await loadTradingState(transaction, userId, coinId);
  const bitcoinPriceUsd = coinId === BITCOIN_ID ? priceUsd : state.bitcoinPriceUsd;
  return { ...state, quote: { ...state.quote, priceUsd, quotedAt }, bitcoinPriceUsd };
}

async function fillAtTrigger(
  transaction: Database,
  state: TradingState,
  trigger: OrderTriggerRow,
  terms: TriggeredTerms,
  now: Date,
) {
  const { quotedAt } = trigger;
  // A manual order can fill between a quote's time and the commit of its snapshot; orders stay in time order.
  const filledAt = max([quotedAt, state.account.lastOrderAt ?? quotedAt]);
  await fillOrder(transaction, state, { ...terms, id: randomUUID(), isAtLastQuote: false, filledAt }, now);
}

async function fillExit(transaction: Database, trigger: OrderTriggerRow, now: Date) {
  const state = await loadStateAtTrigger(transaction, trigger);
  const { position } = state;
  const exit = position?.id === trigger.subjectId && findReachedExit(position, trigger.priceUsd);
  if (exit) await fillAtTrigger(transaction, state, trigger, { side: 'sell', ...exit }, now);
}

async function fillLimitBuy(transaction: Database, trigger: OrderTriggerRow, now: Date) {
  const order = await findLimitOrder(transaction, trigger.userId, trigger.subjectId);
  if (
    order?.status !== 'waiting' ||
    order.coinId !== trigger.coinId ||
    Big(trigger.priceUsd).gt(order.limitPriceUsd)
  )
    return;

  await upsertLimitOrder(transaction, { ...order, status: 'filled' });
  const terms: TriggeredTerms = {
    side: 'buy',
    type: 'limit',
    triggerPriceUsd: order.limitPriceUsd,
    size: { amountUsdt: order.amountUsdt },
    plan: readTradePlan(order),
    reservedUsdt: calculateReservedCash(await findWaitingOrders(transaction, order.userId, now)),
  };
  try {
    await fillAtTrigger(transaction, await loadStateAtTrigger(transaction, trigger), trigger, terms, now);
  } catch (error) {
    // The account has reached its limit of positions or orders since the order was placed.
    if (!(error instanceof ApiError)) throw error;
    await upsertLimitOrder(transaction, { ...order, status: 'rejected' });
    await notifyOfUnfilledOrder(transaction, order, 'rejected', now);
  }
}

/**
 * Deletes the user's triggers and fills them in one SQL transaction, so each fills exactly once. A snapshot takes no
 * user lock, so each level is checked again: a concurrent write may have changed or ended the order.
 */
export function fillUserTriggers(dependencies: TradingDependencies, userId: string): Promise<void> {
  return runInTradingTransaction(dependencies, userId, async (transaction) => {
    const now = dependencies.clock.now();
    for (const trigger of await deleteTriggers(transaction, userId))
      await (trigger.kind === 'exit' ? fillExit : fillLimitBuy)(transaction, trigger, now);
  });
}

/** One user's failure does not delay the others; it is thrown at the end, and its triggers remain. */
export async function fillAllTriggers(dependencies: TradingDependencies): Promise<void> {
  const errorsByUserId = new Map<string, unknown>();
  let userIds: string[];
  do {
    userIds = await findTriggeredUserIds(dependencies.database, [...errorsByUserId.keys()], USER_BATCH_SIZE);
    await fillLimit.map(userIds, (userId) =>
      fillUserTriggers(dependencies, userId)
        .catch(ignoreDeletedUser)
        .catch((error: unknown) => errorsByUserId.set(userId, error)),
    );
    // Also after an empty batch, for the fills that a user's own write or a killed instance has made.
    await notifyOfFills(dependencies);
  } while (userIds.length > 0);
  if (errorsByUserId.size > 0) throw errorsByUserId.values().next().value;
}

import { addHours } from 'date-fns/addHours';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import { getAccount, saveAccount } from './accountRepository.js';
import { checkRequestNotCanceled } from './canceledRequests.js';
import { cancelWaitingOrders, findWaitingOrders } from './limitOrders/limitOrderRepository.js';
import { CONCENTRATION_LIMIT_PCT, INITIAL_CASH_USDT, MIN_BUY_USDT, RESET_INTERVAL_HOURS } from './limits.js';
import { calculateReservedCash } from './orderArithmetic.js';
import { findRecentOrders } from './orderRepository.js';
import { findPositions, updateTrade } from './positionRepository.js';
import { calculatePostLossCaution } from './postLossCaution.js';
import { applyPriceExtremes } from './priceExtremes.js';
import { runAccountWrite } from './runAccountWrite.js';
import type { MockAccount } from './schemas.js';
import { serializeLimitOrder, serializeTrade } from './serializers.js';
import type { MockAccountRow } from './tables.js';
import type { TradingDependencies } from './tradingTransaction.js';

/** About the orders of the 20 trades that a feedback covers. */
const RECENT_ORDER_COUNT = 40;

const getNextResetAt = ({ resetAt }: MockAccountRow) => resetAt && addHours(resetAt, RESET_INTERVAL_HOURS);

export async function loadAccountState(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<MockAccount> {
  const account = await getAccount(transaction, userId);
  const positions = await applyPriceExtremes(transaction, await findPositions(transaction, userId), now);
  const limitOrders = await findWaitingOrders(transaction, userId, now);
  const recentOrders = await findRecentOrders(transaction, account, RECENT_ORDER_COUNT);
  return {
    cashUsdt: account.cashUsdt,
    availableUsdt: Big(account.cashUsdt).minus(calculateReservedCash(limitOrders)).toFixed(),
    initialCashUsdt: INITIAL_CASH_USDT,
    minBuyUsdt: MIN_BUY_USDT,
    positions: positions.map(serializeTrade),
    limitOrders: limitOrders.map(serializeLimitOrder),
    orderCount: account.orderCount,
    resetCount: account.resetCount,
    resetIntervalHours: RESET_INTERVAL_HOURS,
    resetAt: account.resetAt?.toISOString() ?? null,
    nextResetAt: getNextResetAt(account)?.toISOString() ?? null,
    concentrationLimitPct: CONCENTRATION_LIMIT_PCT,
    postLossCaution: calculatePostLossCaution(recentOrders, now),
  };
}

export function getAccountState({ pool, clock }: TradingDependencies, userId: string): Promise<MockAccount> {
  // One database snapshot, so that a concurrent order cannot count in both cash and positions.
  return runInTransaction(pool, (transaction) => loadAccountState(transaction, userId, clock.now()), {
    isolationLevel: 'repeatable read',
  });
}

/** A repeated `requestId` changes nothing. */
export function resetAccount(
  dependencies: TradingDependencies,
  userId: string,
  requestId: string | undefined,
): Promise<MockAccount> {
  return runAccountWrite(dependencies, userId, async (transaction) => {
    const account = await getAccount(transaction, userId);
    const now = dependencies.clock.now();
    if (requestId === account.resetRequestId) return loadAccountState(transaction, userId, now);
    if (requestId) await checkRequestNotCanceled(transaction, userId, requestId);
    const nextResetAt = getNextResetAt(account);
    if (nextResetAt && now < nextResetAt) throw new ApiError(409, 'reset_not_available');

    for (const stored of await findPositions(transaction, userId)) {
      const [position = stored] = await applyPriceExtremes(transaction, [stored], now);
      await updateTrade(transaction, stored, {
        ...position,
        status: 'closed',
        exitReason: 'reset',
        exitAt: now,
      });
    }
    await cancelWaitingOrders(transaction, userId);
    await saveAccount(transaction, account, {
      cashUsdt: INITIAL_CASH_USDT,
      resetCount: account.resetCount + 1,
      resetAt: now,
      resetRequestId: requestId ?? null,
      orderCount: 0,
    });
    return loadAccountState(transaction, userId, now);
  });
}

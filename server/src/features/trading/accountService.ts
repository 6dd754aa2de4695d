import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { median } from 'simple-statistics';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import {
  CONCENTRATION_LIMIT_PCT,
  POST_LOSS_SIZE_RATIO,
  POST_LOSS_WINDOW_MS,
} from '../feedback/rules/sizingRules.js';
import { getAccount, saveAccount } from './accountRepository.js';
import { INITIAL_CASH_USDT, MIN_BUY_USDT, RESET_INTERVAL_HOURS } from './limits.js';
import { findRecentOrders } from './orderRepository.js';
import { closePositionsWithoutPnl, findPositions } from './positionRepository.js';
import type { MockAccount } from './schemas.js';
import { serializeTrade } from './serializers.js';
import type { MockAccountRow } from './tables.js';

/** About the orders of the 20 trades that a review covers. */
const RECENT_ORDER_COUNT = 40;

type AccountDependencies = UserTransactionDependencies & Pick<Dependencies, 'clock'>;

const getNextResetAt = ({ resetAt }: MockAccountRow) => resetAt && addHours(resetAt, RESET_INTERVAL_HOURS);

async function findPostLossCaution(database: Database, account: MockAccountRow, now: Date) {
  const orders = await findRecentOrders(database, account, RECENT_ORDER_COUNT);
  const latestLoss = orders.find(({ side, pnlUsdt }) => side === 'sell' && Number(pnlUsdt) < 0);
  const buyAmounts = orders.filter(({ side }) => side === 'buy').map(({ amountUsdt }) => Number(amountUsdt));
  if (!latestLoss || buyAmounts.length === 0) return null;

  const expiresAt = addMilliseconds(latestLoss.filledAt, POST_LOSS_WINDOW_MS);
  if (expiresAt < now) return null;
  return { minAmountUsdt: POST_LOSS_SIZE_RATIO * median(buyAmounts), expiresAt: expiresAt.toISOString() };
}

async function loadAccountState(transaction: Database, userId: string, now: Date): Promise<MockAccount> {
  const account = await getAccount(transaction, userId);
  const positions = await findPositions(transaction, userId);
  return {
    cashUsdt: account.cashUsdt,
    initialCashUsdt: INITIAL_CASH_USDT,
    minBuyUsdt: MIN_BUY_USDT,
    positions: positions.map(serializeTrade),
    resetCount: account.resetCount,
    resetIntervalHours: RESET_INTERVAL_HOURS,
    resetAt: account.resetAt?.toISOString() ?? null,
    nextResetAt: getNextResetAt(account)?.toISOString() ?? null,
    concentrationLimitPct: CONCENTRATION_LIMIT_PCT,
    postLossCaution: await findPostLossCaution(transaction, account, now),
  };
}

export function getAccountState({ pool, clock }: AccountDependencies, userId: string): Promise<MockAccount> {
  // One database snapshot, so that a concurrent order cannot count in both cash and positions.
  return runInTransaction(pool, (transaction) => loadAccountState(transaction, userId, clock.now()), {
    isolationLevel: 'repeatable read',
  });
}

export function resetAccount(dependencies: AccountDependencies, userId: string): Promise<MockAccount> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const account = await getAccount(transaction, userId);
    const now = dependencies.clock.now();
    const nextResetAt = getNextResetAt(account);
    if (nextResetAt && now < nextResetAt) throw new ApiError(409, 'reset_not_available');

    await closePositionsWithoutPnl(transaction, userId, now);
    await saveAccount(transaction, {
      ...account,
      cashUsdt: INITIAL_CASH_USDT,
      resetCount: account.resetCount + 1,
      resetAt: now,
      orderCount: 0,
    });
    return loadAccountState(transaction, userId, now);
  });
}

import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { blockRedenominations } from '../markets/redenomination/redenominationLock.js';
import { applyWriteOnce, type WriteIdentity } from '../writeQueue/applyWriteOnce.js';
import { MAX_TRANSACTION_COUNT } from './limits.js';
import { getPortfolioRevision, incrementRevision } from './repository.js';

export function assertWithinTransactionLimit(transactionCount: number): void {
  if (transactionCount > MAX_TRANSACTION_COUNT)
    throw new ApiError(409, 'portfolio_full', { limit: MAX_TRANSACTION_COUNT });
}

/** `change` resolves to whether it changed a row, which raises the revision. If it throws, nothing is committed. */
export function applyPortfolioWrite(
  dependencies: UserTransactionDependencies,
  write: WriteIdentity,
  change: (database: Database) => Promise<boolean>,
) {
  let isApplied = false;
  return applyWriteOnce(dependencies, write, {
    async applyWrite(sqlTransaction) {
      await blockRedenominations(sqlTransaction);
      isApplied = await change(sqlTransaction);
      if (isApplied) await incrementRevision(sqlTransaction, write.userId);
    },
    readResult: async (sqlTransaction) => ({
      revision: await getPortfolioRevision(sqlTransaction, write.userId),
      isApplied,
    }),
  });
}

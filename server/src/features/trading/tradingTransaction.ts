import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { blockRedenominations } from '../markets/redenomination/redenominationLock.js';

export type TradingDependencies = UserTransactionDependencies & Pick<Dependencies, 'database' | 'clock'>;

/** A user transaction that reads prices and quantities in the same unit: no redenomination commits during it. */
export function runInTradingTransaction<Result>(
  dependencies: UserTransactionDependencies,
  userId: string,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    await blockRedenominations(transaction);
    return run(transaction);
  });
}

import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';

export type TradingDependencies = UserTransactionDependencies & Pick<Dependencies, 'database' | 'clock'>;

const REDENOMINATION_LOCK_KEY = sql`hashtext('mock_redenomination')`;

/** A user transaction that reads prices and quantities in the same unit: no redenomination commits during it. */
export function runInTradingTransaction<Result>(
  dependencies: UserTransactionDependencies,
  userId: string,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock_shared(${REDENOMINATION_LOCK_KEY})`);
    return run(transaction);
  });
}

/** Waits for the running trading transactions, and blocks new ones until `transaction` ends. */
export async function lockTradingTransactions(transaction: Database): Promise<void> {
  await transaction.execute(sql`SELECT pg_advisory_xact_lock(${REDENOMINATION_LOCK_KEY})`);
}

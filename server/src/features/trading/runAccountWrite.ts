import type { Database } from '../../db/database.js';
import { runInTradingTransaction, type TradingDependencies } from './tradingTransaction.js';
import { fillUserTriggers } from './triggers/fillTriggers.js';
import { hasTriggers } from './triggers/triggerRepository.js';

/** Runs a write that the user requested, after the fills that earlier quotes have triggered, so that it cannot undo one. */
export async function runAccountWrite<Result>(
  dependencies: TradingDependencies,
  userId: string,
  run: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // The fills commit separately, so they stay if `run` is refused.
  if (await hasTriggers(dependencies.database, userId)) await fillUserTriggers(dependencies, userId);
  return runInTradingTransaction(dependencies, userId, run);
}

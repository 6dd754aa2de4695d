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
  // Checked under the user's lock, since a snapshot can commit while the write waits for it.
  const outcome = await runInTradingTransaction(dependencies, userId, async (transaction) =>
    (await hasTriggers(transaction, userId)) ? undefined : { result: await run(transaction) },
  );
  if (outcome) return outcome.result;

  // The fills commit separately, so they stay if `run` is refused.
  await fillUserTriggers(dependencies, userId);
  return runAccountWrite(dependencies, userId, run);
}

import type { Database } from '../../../db/database.js';
import type { MarketConsumers } from '../marketConsumers.js';
import type { Redenomination } from '../tables.js';
import { lockForRedenomination } from './redenominationLock.js';
import { insertRedenomination } from './redenominationRepository.js';

/** Converts everything stored in the coin's old unit, and notifies each affected user once. */
export async function applyRedenomination(
  transaction: Database,
  { redenominationSteps, notifyRedenomination }: MarketConsumers,
  redenomination: Redenomination,
  symbol: string,
): Promise<void> {
  await lockForRedenomination(transaction);
  await insertRedenomination(transaction, redenomination);
  const userIds: string[] = [];
  for (const runStep of redenominationSteps) userIds.push(...(await runStep(transaction, redenomination)));
  await notifyRedenomination(transaction, { ...redenomination, symbol }, [...new Set(userIds)]);
}

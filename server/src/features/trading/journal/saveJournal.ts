import { eq } from 'drizzle-orm';
import { ApiError } from '../../../http/ApiError.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../../accounts/userTransaction.js';
import { mockTrades } from '../tables.js';
import { findTradesByIds } from '../tradeRepository.js';
import type { JournalChanges } from './schemas.js';

const normalizeNote = (note: string | null) => note?.trim() || null;

/** Writes only the fields in `changes`, so that an edit on one device keeps another device's edit of another field. */
export function saveJournal(
  dependencies: UserTransactionDependencies,
  userId: string,
  tradeId: string,
  changes: JournalChanges,
) {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const [trade] = await findTradesByIds(transaction, userId, [tradeId]);
    if (!trade) throw new ApiError(404, 'not_found');

    const { setupTag = trade.setupTag, entryNote = trade.entryNote, exitNote = trade.exitNote } = changes;
    const journal = { setupTag, entryNote: normalizeNote(entryNote), exitNote: normalizeNote(exitNote) };
    await transaction.update(mockTrades).set(journal).where(eq(mockTrades.id, tradeId));
    return journal;
  });
}

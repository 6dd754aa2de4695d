import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createNextCursor, decodeCursor } from '../../http/cursor.js';
import type { Language } from '../../i18n/languages.js';
import { getLocalDate } from '../../localDate.js';
import { getCoin } from '../markets/coinRepository.js';
import { findRedenominationsAfter } from '../markets/redenomination/redenominationRepository.js';
import type { Redenomination } from '../markets/tables.js';
import { recordActivity } from '../progress/recordActivity.js';
import { applyPortfolioWrite, assertWithinTransactionLimit } from './applyPortfolioWrite.js';
import { getAffectedCoinIds } from './quantities.js';
import { redenominateFields } from './redenominateTransactions.js';
import {
  countTransactions,
  deleteTransactionRow,
  findTransaction,
  findTransactionsAfter,
  getPortfolioRevision,
  insertTransactionRows,
  updateTransactionRow,
} from './repository.js';
import type { Transaction, TransactionEdit, TransactionInput } from './schemas.js';
import { assertHoldingsNeverNegative, assertValidFields } from './transactionChecks.js';
import { applyChanges, hasConflict, readInput, type EnteredFields } from './transactionFields.js';
import { valueTransaction } from './valueTransaction.js';

export interface PortfolioWriteContext {
  userId: string;
  writeId?: string | undefined;
  /** The time of the quotes that the user had when entering the write. Its quantities are in the units of that time. */
  quotedAt?: string | undefined;
  timeZone: string;
  language: Language;
}

/**
 * Stores the fields that `getFields` derives from the stored transaction, which is undefined for a new `id`,
 * and from the redenominations since the write was entered.
 */
async function writeTransaction(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  { id, entryNumber }: { id: string; entryNumber?: number },
  getFields: (stored: Transaction | undefined, redenominations: Redenomination[]) => EnteredFields,
) {
  const { userId, quotedAt, timeZone, language } = context;

  async function storeTransaction(database: Database) {
    const now = dependencies.clock.now();
    const stored = await findTransaction(database, userId, id);
    const redenominations = quotedAt ? await findRedenominationsAfter(database, new Date(quotedAt)) : [];
    const entered = getFields(stored, redenominations);
    assertValidFields(entered, getLocalDate(now, timeZone), language);
    for (const coinId of getAffectedCoinIds(entered)) await getCoin(database, coinId);
    const fields = await valueTransaction(database, entered, stored, now);

    if (stored) await updateTransactionRow(database, userId, id, fields);
    else {
      assertWithinTransactionLimit((await countTransactions(database, userId)) + 1);
      await insertTransactionRows(database, userId, [{ ...fields, id, entryNumber }]);
    }
    await assertHoldingsNeverNegative(database, context, { removed: stored, saved: fields });
    if (!stored) await recordActivity(database, userId, { type: 'transaction_recorded' }, now);
    return true;
  }

  const result = await applyPortfolioWrite(dependencies, context, storeTransaction);
  return { ...result, transaction: (await findTransaction(dependencies.database, userId, id)) ?? null };
}

export function saveTransaction(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  id: string,
  input: TransactionInput,
) {
  return writeTransaction(
    dependencies,
    context,
    { id, entryNumber: input.entryNumber },
    (stored, redenominations) => readInput(redenominateFields(input, stored, redenominations), stored),
  );
}

export function editTransaction(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  id: string,
  { changes, previous = {} }: TransactionEdit,
) {
  return writeTransaction(dependencies, context, { id }, (stored, redenominations) => {
    if (!stored) throw new ApiError(404, 'transaction_deleted');
    const edit = {
      changes: redenominateFields(changes, stored, redenominations),
      previous: redenominateFields(previous, stored, redenominations),
    };
    if (hasConflict(stored, edit)) throw new ApiError(409, 'transaction_conflict');
    return applyChanges(stored, edit.changes);
  });
}

export function deleteTransaction(dependencies: Dependencies, context: PortfolioWriteContext, id: string) {
  return applyPortfolioWrite(dependencies, context, async (database) => {
    const removed = await deleteTransactionRow(database, context.userId, id);
    if (removed) await assertHoldingsNeverNegative(database, context, { removed });
    return removed !== undefined;
  });
}

/** Pages are in id order. Pages with the same revision belong to the same state of the portfolio. */
export function listTransactions(
  { pool }: Dependencies,
  userId: string,
  { cursor, limit }: { cursor?: string | undefined; limit: number },
) {
  const afterId = cursor === undefined ? undefined : decodeCursor(z.uuid(), cursor);
  return runInTransaction(
    pool,
    async (sqlTransaction) => {
      const rows = await findTransactionsAfter(sqlTransaction, userId, afterId, limit + 1);
      const items = rows.slice(0, limit);
      const nextCursor = createNextCursor(rows, limit, ({ id }) => id);
      return { items, nextCursor, revision: await getPortfolioRevision(sqlTransaction, userId) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

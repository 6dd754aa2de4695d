import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createNextCursor, decodeCursor } from '../../http/cursor.js';
import type { Language } from '../../i18n/languages.js';
import { getCoin } from '../markets/coinRepository.js';
import { getLocalDate } from '../../localDate.js';
import { recordActivity } from '../progress/recordActivity.js';
import { applyPortfolioWrite, assertWithinTransactionLimit } from './applyPortfolioWrite.js';
import { findFirstNegativeBalance } from './balances.js';
import { MIN_TRANSACTION_DATE } from './limits.js';
import {
  countTransactions,
  deleteTransactionRow,
  findQuantityChanges,
  findTransactionsAfter,
  getPortfolioRevision,
  insertTransactionRows,
} from './repository.js';
import type { TransactionInput } from './schemas.js';

export interface PortfolioWriteContext {
  userId: string;
  writeId?: string | undefined;
  timeZone: string;
  language: Language;
}

function formatDate(date: string, language: Language): string {
  const format = new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return format.format(new Date(date));
}

async function assertNeverNegative(
  database: Database,
  { userId, language }: PortfolioWriteContext,
  coinId: string,
  errorCode: 'sell_exceeds_holding' | 'buy_needed_by_sell',
): Promise<void> {
  const negativeBalance = findFirstNegativeBalance(await findQuantityChanges(database, userId, coinId));
  if (!negativeBalance) return;
  const { symbol } = await getCoin(database, coinId);
  throw new ApiError(409, errorCode, {
    symbol: symbol.toUpperCase(),
    date: formatDate(negativeBalance.date, language),
  });
}

export function saveTransaction(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  id: string,
  input: TransactionInput,
) {
  const { userId, timeZone, language } = context;
  return applyPortfolioWrite(dependencies, context, async (sqlTransaction) => {
    if (input.date > getLocalDate(dependencies.clock.now(), timeZone))
      throw new ApiError(422, 'transaction_date_in_future');
    if (input.date < MIN_TRANSACTION_DATE) {
      throw new ApiError(422, 'transaction_date_too_early', {
        date: formatDate(MIN_TRANSACTION_DATE, language),
      });
    }
    await getCoin(sqlTransaction, input.coinId);

    const previousCoinId = await deleteTransactionRow(sqlTransaction, userId, id);
    if (!previousCoinId) assertWithinTransactionLimit((await countTransactions(sqlTransaction, userId)) + 1);
    await insertTransactionRows(sqlTransaction, userId, [
      { ...input, id, note: input.note ?? '', isPriceEstimated: input.isPriceEstimated ?? false },
    ]);

    await assertNeverNegative(
      sqlTransaction,
      context,
      input.coinId,
      input.side === 'sell' ? 'sell_exceeds_holding' : 'buy_needed_by_sell',
    );
    if (previousCoinId && previousCoinId !== input.coinId)
      await assertNeverNegative(sqlTransaction, context, previousCoinId, 'buy_needed_by_sell');
    if (!previousCoinId)
      await recordActivity(
        sqlTransaction,
        userId,
        { type: 'transaction_recorded' },
        dependencies.clock.now(),
      );
    return true;
  });
}

export function deleteTransaction(dependencies: Dependencies, context: PortfolioWriteContext, id: string) {
  return applyPortfolioWrite(dependencies, context, async (sqlTransaction) => {
    const coinId = await deleteTransactionRow(sqlTransaction, context.userId, id);
    if (coinId) await assertNeverNegative(sqlTransaction, context, coinId, 'buy_needed_by_sell');
    return coinId !== undefined;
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

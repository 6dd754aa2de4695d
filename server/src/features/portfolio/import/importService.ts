import type { Database } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { ApiError } from '../../../http/ApiError.js';
import { getLocalDate } from '../../../localDate.js';
import { recordActivity } from '../../progress/recordActivity.js';
import { applyPortfolioWrite, assertWithinTransactionLimit } from '../applyPortfolioWrite.js';
import { truncateText, type ParsedTrade } from '../csv/importRows.js';
import { parseTradeFile } from '../csv/parseTradeFile.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { findAllTransactions, insertTransactionRows } from '../repository.js';
import type { PortfolioWriteContext } from '../transactionService.js';
import { classifyCandidateRows } from './classifyCandidateRows.js';
import { createCandidateRows, type CandidateContext, type CandidateRow } from './createCandidateRows.js';
import { createCoinResolver } from './createCoinResolver.js';
import { findClosingPrices, findKnownCoins, type PriceRequest } from './repository.js';
import type { ImportPreviewRequest, ImportRequest } from './schemas.js';

const MAX_BACKFILLED_COIN_COUNT = 8;

/** The stored prices that `trades` need, found by a dry run that has none. */
function listPriceRequests(
  trades: ParsedTrade[],
  context: Omit<CandidateContext, 'getStoredPrice'>,
): PriceRequest[] {
  const requests: PriceRequest[] = [];
  const getStoredPrice = (coinId: string, date: string) => void requests.push({ coinId, date });
  for (const trade of trades)
    if (trade.priceUsd === null) createCandidateRows(trade, { ...context, getStoredPrice });
  return requests;
}

/** The part of an import that does not depend on the user's transactions, and so runs outside the lock. */
async function readImportFile(
  { database, clock, historyBackfill }: Dependencies,
  timeZone: string,
  { fileBase64, answers = {} }: ImportPreviewRequest,
) {
  const { trades, ...file } = parseTradeFile(Buffer.from(fileBase64, 'base64'), answers);
  const { resolveCoin, getQuestions } = createCoinResolver(
    await findKnownCoins(database),
    answers.coinChoices,
  );
  const context = {
    resolveCoin,
    today: getLocalDate(clock.now(), timeZone),
    treatsStablecoinsAsCash: file.format !== 'paperwick',
  };

  const priceRequests = listPriceRequests(trades, context);
  const coinIds = [...new Set(priceRequests.map(({ coinId }) => coinId))].slice(0, MAX_BACKFILLED_COIN_COUNT);
  await Promise.all(coinIds.map((coinId) => historyBackfill.ensureWindows(coinId, ['daily'])));
  const prices = new Map(
    (await findClosingPrices(database, priceRequests)).map((row) => [
      `${row.date} ${row.coinId}`,
      row.priceUsd,
    ]),
  );
  const pricedContext = {
    ...context,
    getStoredPrice: (coinId: string, date: string) => prices.get(`${date} ${coinId}`),
  };

  const candidateRows: CandidateRow[] = [];
  for (const row of trades.flatMap((trade) => createCandidateRows(trade, pricedContext))) {
    if ('reason' in row) file.skippedRows.push(row);
    else candidateRows.push(row);
  }
  return { ...file, candidateRows, coinQuestions: getQuestions(), skipEstimated: answers.skipEstimated };
}

async function planImport(
  database: Database,
  userId: string,
  file: Awaited<ReturnType<typeof readImportFile>>,
) {
  const storedTransactions = await findAllTransactions(database, userId);
  const { addedRows, existingRows, skippedRows } = classifyCandidateRows(
    file.candidateRows,
    storedTransactions,
    file.skipEstimated,
  );
  assertWithinTransactionLimit(storedTransactions.length + addedRows.length);
  return {
    ...file,
    addedRows: addedRows.map((row) => ({ ...row, note: truncateText(row.note, MAX_NOTE_LENGTH) })),
    existingRows,
    skippedRows: [...file.skippedRows, ...skippedRows].sort((first, second) => first.line - second.line),
    shortenedNoteCount: addedRows.filter(({ note }) => note.length > MAX_NOTE_LENGTH).length,
  };
}

export async function previewImport(
  dependencies: Dependencies,
  { userId, timeZone }: PortfolioWriteContext,
  request: ImportPreviewRequest,
) {
  return planImport(dependencies.database, userId, await readImportFile(dependencies, timeZone, request));
}

export async function commitImport(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  request: ImportRequest,
) {
  const file = await readImportFile(dependencies, context.timeZone, request);
  if (file.skippedRows.some(({ reason }) => reason === 'needs_answer'))
    throw new ApiError(422, 'import_needs_answers');
  return applyPortfolioWrite(dependencies.database, context, async (sqlTransaction) => {
    const { addedRows } = await planImport(sqlTransaction, context.userId, file);
    if (addedRows.length === 0) return false;
    if (addedRows.length !== request.expectedAddedCount) throw new ApiError(409, 'import_preview_outdated');
    await insertTransactionRows(sqlTransaction, context.userId, addedRows);
    await recordActivity(
      sqlTransaction,
      context.userId,
      { type: 'transaction_recorded' },
      dependencies.clock.now(),
    );
    return true;
  });
}

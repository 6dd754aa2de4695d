import type { Database } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { ApiError } from '../../../http/ApiError.js';
import { recordActivity } from '../../progress/recordActivity.js';
import { applyPortfolioWrite, assertWithinTransactionLimit } from '../applyPortfolioWrite.js';
import { truncateText } from '../csv/importRows.js';
import { MAX_NOTE_LENGTH } from '../limits.js';
import { findAllTransactions, insertTransactionRows } from '../repository.js';
import type { PortfolioWriteContext } from '../transactionService.js';
import { classifyCandidateRows } from './classifyCandidateRows.js';
import { readImportFile, type ImportFile } from './readImportFile.js';
import type { ImportPreviewRequest, ImportRequest } from './schemas.js';

async function planImport(database: Database, userId: string, file: ImportFile) {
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
  return planImport(
    dependencies.database,
    userId,
    await readImportFile(dependencies, { id: userId, timeZone }, request),
  );
}

export async function commitImport(
  dependencies: Dependencies,
  context: PortfolioWriteContext,
  request: ImportRequest,
) {
  const file = await readImportFile(
    dependencies,
    { id: context.userId, timeZone: context.timeZone },
    request,
  );
  if (file.skippedRows.some(({ reason }) => reason === 'needs_answer'))
    throw new ApiError(422, 'import_needs_answers');
  return applyPortfolioWrite(dependencies, context, async (sqlTransaction) => {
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

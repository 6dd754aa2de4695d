import type { Dependencies } from '../../../dependencies.js';
import { ApiError } from '../../../http/ApiError.js';
import type { UploadInput } from '../../../http/defineUploadRoute.js';
import { getTranslator } from '../../../i18n/translator.js';
import { getLocalDate, getUtcDate } from '../../../localDate.js';
import { findClosingPrices, type CoinDate } from '../../markets/closingPrices.js';
import { loadFeedTable } from '../../markets/exchangeRates/service.js';
import { recordActivity } from '../../progress/recordActivity.js';
import { applyPortfolioWrite } from '../applyPortfolioWrite.js';
import { MAX_BACKFILLED_COIN_COUNT } from '../limits.js';
import { findAllTransactions, getPortfolioRevision, insertTransactionRows } from '../repository.js';
import type { PlanInput } from './importTasks.js';
import {
  deleteOrphanedRecords,
  deleteTransactionRows,
  findImportRecords,
  findKnownCoins,
  upsertImportRecords,
} from './repository.js';
import { runImportTask } from './runImportTask.js';

async function loadClosingPrices(
  { database, historyBackfill }: Dependencies,
  coinDates: CoinDate[],
  userId: string,
) {
  const storedPrices = await findClosingPrices(database, coinDates);
  const storedKeys = new Set(storedPrices.map(({ coinId, date }) => `${date} ${coinId}`));
  // Newest first, since the feed's history reaches back one year.
  const missing = coinDates.filter(({ coinId, date }) => !storedKeys.has(`${date} ${coinId}`)).reverse();
  if (missing.length === 0) return storedPrices;
  const coinIds = [...new Set(missing.map(({ coinId }) => coinId))].slice(0, MAX_BACKFILLED_COIN_COUNT);
  await Promise.all(coinIds.map((coinId) => historyBackfill.ensureWindows(coinId, ['daily'], userId)));
  return [...storedPrices, ...(await findClosingPrices(database, missing))];
}

/** Reads the file and loads what its plan needs. The plan holds only while the portfolio has `revision`. */
async function preparePlan(
  dependencies: Dependencies,
  { user, language, bodyBytes }: UploadInput,
  isCommit: boolean,
) {
  const { database, clock } = dependencies;
  const context = {
    coins: await findKnownCoins(database),
    feedRateTable: await loadFeedTable(database),
    today: getLocalDate(clock.now(), user.timeZone),
  };
  const { stateBytes, neededPrices } = await runImportTask('readFile', {
    ...context,
    timeZone: user.timeZone,
    bodyBytes,
    isCommit,
  });
  const closingPrices = await loadClosingPrices(dependencies, neededPrices, user.id);

  const revision = await getPortfolioRevision(database, user.id);
  const translate = getTranslator(language);
  const planInput: PlanInput = {
    ...context,
    stateBytes,
    closingPrices,
    utcToday: getUtcDate(clock.now()),
    stored: await findAllTransactions(database, user.id),
    records: await findImportRecords(database, user.id),
    additionNotes: {
      opening_balance: translate('import.openingBalance'),
      outside_cash: translate('import.outsideCash'),
    },
  };
  return { planInput, revision };
}

/** Resolves to the JSON text of an ImportPreview. */
export async function previewImport(dependencies: Dependencies, upload: UploadInput): Promise<Uint8Array> {
  const { planInput } = await preparePlan(dependencies, upload, false);
  return runImportTask('createPreview', planInput);
}

export async function commitImport(dependencies: Dependencies, upload: UploadInput) {
  const userId = upload.user.id;
  const { planInput, revision } = await preparePlan(dependencies, upload, true);
  const { transactions, records, deletedIds } = await runImportTask('planChanges', planInput);
  return applyPortfolioWrite(dependencies, { userId }, async (sqlTransaction) => {
    if ((await getPortfolioRevision(sqlTransaction, userId)) !== revision)
      throw new ApiError(409, 'import_preview_outdated');
    await deleteTransactionRows(sqlTransaction, userId, deletedIds);
    await deleteOrphanedRecords(sqlTransaction, userId);
    await insertTransactionRows(sqlTransaction, userId, transactions);
    await upsertImportRecords(sqlTransaction, userId, records);
    if (transactions.length === 0) return false;
    await recordActivity(sqlTransaction, userId, { type: 'transaction_recorded' }, dependencies.clock.now());
    return true;
  });
}

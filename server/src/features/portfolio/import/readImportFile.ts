import { Big } from '../../../decimal.js';
import type { Dependencies } from '../../../dependencies.js';
import { getLocalDate } from '../../../localDate.js';
import type { ParsedTrade, PriceRequest } from '../csv/importRows.js';
import { parseTradeFile } from '../csv/parseTradeFile.js';
import { MAX_BACKFILLED_COIN_COUNT } from '../limits.js';
import { createCandidateRows, type CandidateContext, type CandidateRow } from './createCandidateRows.js';
import { createCoinResolver } from './createCoinResolver.js';
import { findClosingPrices } from '../../markets/closingPrices.js';
import { findKnownCoins } from './repository.js';
import type { ImportPreviewRequest } from './schemas.js';

export type ImportFile = Awaited<ReturnType<typeof readImportFile>>;

const getPriceKey = ({ coinId, date }: PriceRequest) => `${date} ${coinId}`;

/** The stored prices that `trades` need, found by a dry run that has none. */
function listPriceRequests(
  trades: ParsedTrade[],
  context: Omit<CandidateContext, 'getPriceOnDate'>,
): PriceRequest[] {
  return trades
    .filter(({ priceUsd }) => priceUsd === null)
    .flatMap((trade) => createCandidateRows(trade, { ...context, getPriceOnDate: () => undefined }))
    .flatMap((row) => ('reason' in row && row.missingPrice) || []);
}

async function loadClosingPrices(
  { database, historyBackfill }: Dependencies,
  requests: PriceRequest[],
  userId: string,
) {
  const coinIds = [...new Set(requests.map(({ coinId }) => coinId))].slice(0, MAX_BACKFILLED_COIN_COUNT);
  await Promise.all(coinIds.map((coinId) => historyBackfill.ensureWindows(coinId, ['daily'], userId)));
  return findClosingPrices(database, requests);
}

/** The part of an import that does not depend on the user's transactions, and so runs outside the lock. */
export async function readImportFile(
  dependencies: Dependencies,
  { id: userId, timeZone }: { id: string; timeZone: string },
  { fileBase64, answers = {} }: ImportPreviewRequest,
) {
  const { trades, ...file } = parseTradeFile(Buffer.from(fileBase64, 'base64'), answers);
  const { resolveCoin, getQuestions } = createCoinResolver(
    await findKnownCoins(dependencies.database),
    answers.coinChoices,
  );
  const context = {
    resolveCoin,
    today: getLocalDate(dependencies.clock.now(), timeZone),
    treatsStablecoinsAsCash: file.format !== 'paperwick',
  };

  const closingPrices = await loadClosingPrices(dependencies, listPriceRequests(trades, context), userId);
  const pricesByKey = new Map(
    [...closingPrices, ...(answers.prices ?? [])].map((price) => [
      getPriceKey(price),
      new Big(price.priceUsd).toFixed(),
    ]),
  );
  const getPriceOnDate = (request: PriceRequest) => pricesByKey.get(getPriceKey(request));

  const candidateRows: CandidateRow[] = [];
  for (const row of trades.flatMap((trade) => createCandidateRows(trade, { ...context, getPriceOnDate }))) {
    if ('reason' in row) file.skippedRows.push(row);
    else candidateRows.push(row);
  }
  return { ...file, candidateRows, coinQuestions: getQuestions(), skipEstimated: answers.skipEstimated };
}

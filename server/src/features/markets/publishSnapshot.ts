import type { Database } from '../../db/database.js';
import { publishEvents } from '../../db/eventBus.js';
import type { FeedCoin } from '../../gateways/priceSource.js';
import { insertPricePoints } from './historyRepository.js';
import { getSampleTimeMs } from './historyRules.js';
import { SNAPSHOT_TOPIC } from './marketCache.js';
import { decideQuote, isStaleOnArrival, removeDuplicateCoins, type QuoteState } from './quoteRules.js';
import {
  lockQuoteStates,
  updatePendingQuotes,
  updateRanks,
  upsertQuotes,
  type AcceptedQuote,
  type PendingQuote,
} from './snapshotRepository.js';
import { snapshotSteps, type PriceChange } from './snapshotSteps.js';

function partitionRows(rows: FeedCoin[], storedStates: Map<string, QuoteState>, quotedAt: Date) {
  const accepted: AcceptedQuote[] = [];
  const pending: PendingQuote[] = [];
  for (const row of removeDuplicateCoins(rows)) {
    const stored = storedStates.get(row.id);
    // A slow poll must not overwrite the quotes of a later one.
    if (stored && stored.quotedAt > quotedAt) continue;
    const decision = decideQuote(stored, row, quotedAt);
    if (decision.isAccepted) accepted.push({ ...row, ...decision.state });
    else pending.push({ id: row.id, ...decision });
  }
  return { accepted, pending };
}

function findPriceChanges(quotes: AcceptedQuote[]): PriceChange[] {
  return quotes.flatMap(({ id, previousPriceUsd, priceUsd }) =>
    previousPriceUsd === null || previousPriceUsd === priceUsd
      ? []
      : [{ coinId: id, previousPriceUsd, priceUsd }],
  );
}

/** Stores the rows of one poll, runs the snapshot steps and notifies every instance, all in one SQL transaction. */
export function publishSnapshot(
  database: Database,
  rows: FeedCoin[],
  quotedAt: Date,
): Promise<{ pendingCoinIds: string[] }> {
  return database.transaction(async (transaction) => {
    const storedStates = await lockQuoteStates(transaction);
    const { accepted, pending } = partitionRows(rows, storedStates, quotedAt);
    await upsertQuotes(transaction, accepted);
    await updatePendingQuotes(transaction, pending);
    await updateRanks(transaction, quotedAt);

    const freshQuotes = accepted.filter((quote) => !isStaleOnArrival(quote));
    const timeMs = getSampleTimeMs(quotedAt.getTime());
    await insertPricePoints(
      transaction,
      freshQuotes.map(({ id, priceUsd }) => ({ coinId: id, timeMs, priceUsd })),
    );

    const snapshot = { quotedAt, priceChanges: findPriceChanges(freshQuotes) };
    for (const runStep of snapshotSteps) await runStep(transaction, snapshot);
    await publishEvents(transaction, [SNAPSHOT_TOPIC]);
    return { pendingCoinIds: pending.map(({ id }) => id) };
  });
}

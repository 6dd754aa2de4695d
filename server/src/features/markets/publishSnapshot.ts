import { splitIntoChunks } from '../../arrays.js';
import type { Database } from '../../db/database.js';
import { publishEvents } from '../../db/eventBus.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { FeedCoin } from '../../gateways/priceSource.js';
import { insertPricePoints } from './historyRepository.js';
import { getSampleTimeMs } from './historyRules.js';
import { SNAPSHOT_TOPIC } from './marketCache.js';
import type { PriceChange } from './marketConsumers.js';
import {
  decideQuote,
  isRowOutdated,
  isStaleOnArrival,
  removeDuplicateCoins,
  type QuoteState,
} from './quoteRules.js';
import {
  lockQuoteStates,
  updatePendingQuotes,
  updateRanks,
  upsertQuotes,
  type AcceptedQuote,
  type PendingQuote,
} from './snapshotRepository.js';

// Requests are served between two batches, so a poll never stalls the event loop for long.
const QUOTE_BATCH_SIZE = 250;

function partitionRows(rows: FeedCoin[], storedStates: Map<string, QuoteState>, quotedAt: Date) {
  const accepted: AcceptedQuote[] = [];
  const pending: PendingQuote[] = [];
  for (const row of rows) {
    const stored = storedStates.get(row.id);
    if (stored && isRowOutdated(stored, row, quotedAt)) continue;
    const decision = decideQuote(stored, row, quotedAt);
    // V8 merges two spread objects with different keys several times slower than Object.assign.
    if (decision.isAccepted) accepted.push(Object.assign({}, row, decision.state));
    else pending.push({ id: row.id, ...decision });
  }
  return { accepted, pending };
}

async function storeQuotes(transaction: Database, rows: FeedCoin[], quotedAt: Date) {
  const storedStates = await lockQuoteStates(transaction);
  const accepted: AcceptedQuote[] = [];
  const pending: PendingQuote[] = [];
  for (const batchRows of splitIntoChunks(removeDuplicateCoins(rows), QUOTE_BATCH_SIZE)) {
    const batch = partitionRows(batchRows, storedStates, quotedAt);
    await upsertQuotes(transaction, batch.accepted);
    accepted.push(...batch.accepted);
    pending.push(...batch.pending);
  }
  await updatePendingQuotes(transaction, pending);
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
  { pool, marketConsumers }: Pick<Dependencies, 'pool' | 'marketConsumers'>,
  rows: FeedCoin[],
  quotedAt: Date,
): Promise<{ pendingCoinIds: string[] }> {
  return runInTransaction(pool, async (transaction) => {
    const { accepted, pending } = await storeQuotes(transaction, rows, quotedAt);
    await updateRanks(transaction, quotedAt);

    const freshQuotes = accepted.filter((quote) => !isStaleOnArrival(quote));
    const tradableQuotes = freshQuotes.map(({ id, priceUsd }) => ({ coinId: id, priceUsd }));
    const timeMs = getSampleTimeMs(quotedAt.getTime());
    await insertPricePoints(
      transaction,
      tradableQuotes.map((quote) => ({ ...quote, timeMs })),
    );

    const snapshot = { quotedAt, tradableQuotes, priceChanges: findPriceChanges(freshQuotes) };
    for (const runStep of marketConsumers.snapshotSteps) await runStep(transaction, snapshot);
    await publishEvents(transaction, [SNAPSHOT_TOPIC]);
    return { pendingCoinIds: pending.map(({ id }) => id) };
  });
}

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
import { partitionRows, type PartitionedRows } from './partitionRows.js';
import { isStaleOnArrival, removeDuplicateCoins } from './quoteRules.js';
import { applyRedenomination } from './redenomination/applyRedenomination.js';
import { findRecentRedenominations } from './redenomination/redenominationRepository.js';
import {
  lockQuoteStates,
  updatePendingQuotes,
  updateRanks,
  upsertQuotes,
  type AcceptedQuote,
} from './snapshotRepository.js';

// Requests are served between two batches, so a poll never blocks the event loop for long.
const QUOTE_BATCH_SIZE = 250;
// The longest period of a change in a feed row.
const REDENOMINATION_DAY_COUNT = 365;

async function storeQuotes(
  transaction: Database,
  rows: FeedCoin[],
  quotedAt: Date,
): Promise<PartitionedRows> {
  const storedQuotes = await lockQuoteStates(transaction);
  const redenominations = await findRecentRedenominations(transaction, REDENOMINATION_DAY_COUNT, quotedAt);
  const result: PartitionedRows = { accepted: [], pending: [], redenominated: [] };
  for (const batchRows of splitIntoChunks(removeDuplicateCoins(rows), QUOTE_BATCH_SIZE)) {
    const batch = partitionRows(batchRows, { storedQuotes, redenominations, quotedAt });
    await upsertQuotes(transaction, batch.accepted);
    result.accepted.push(...batch.accepted);
    result.pending.push(...batch.pending);
    result.redenominated.push(...batch.redenominated);
  }
  await updatePendingQuotes(transaction, result.pending);
  return result;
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
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const { accepted, redenominated } = await storeQuotes(transaction, rows, quotedAt);
    await updateRanks(transaction, quotedAt);
    for (const { redenomination, symbol } of redenominated)
      await applyRedenomination(transaction, marketConsumers, redenomination, symbol);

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
  });
}

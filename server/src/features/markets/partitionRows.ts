import type { FeedCoin } from '../../gateways/priceSource.js';
import { decideQuote, isRowOutdated } from './quoteRules.js';
import { convertPrice } from './redenomination/convertUnits.js';
import {
  convertFeedRow,
  detectRedenomination,
  findFormerSupply,
} from './redenomination/redenominationRules.js';
import type { AcceptedQuote, PendingQuote, StoredQuote } from './snapshotRepository.js';
import type { FormerSupply, Redenomination } from './tables.js';

export interface PartitionedRows {
  accepted: AcceptedQuote[];
  pending: PendingQuote[];
  /** The accepted rows that are the first in a new unit. */
  redenominated: { symbol: string; redenomination: Redenomination }[];
}

interface PollContext {
  storedQuotes: Map<string, StoredQuote>;
  /** Those of earlier polls, oldest first. */
  redenominations: Redenomination[];
  quotedAt: Date;
}

function findNewRedenomination(
  stored: StoredQuote,
  formerSupply: FormerSupply | null,
  row: FeedCoin,
  time: Date,
): Redenomination | null {
  const { circulatingSupply, totalSupply } = row.statistics;
  const unitRatio = detectRedenomination(
    formerSupply ? { ...formerSupply, priceUsd: stored.priceUsd } : stored,
    {
      priceUsd: row.priceUsd,
      circulatingSupply,
      totalSupply,
    },
  );
  return unitRatio && { coinId: row.id, time, ...unitRatio };
}

/** Decides each row of a poll. An outdated row is in none of the results. */
export function partitionRows(rows: FeedCoin[], { storedQuotes, redenominations, quotedAt }: PollContext) {
  const result: PartitionedRows = { accepted: [], pending: [], redenominated: [] };
  for (const row of rows) {
    const stored = storedQuotes.get(row.id);
    if (stored && isRowOutdated(stored, row, quotedAt)) continue;
    const decision = decideQuote(stored, row, quotedAt);
    if (!decision.isAccepted) {
      result.pending.push({ id: row.id, ...decision });
      continue;
    }

    const { state } = decision;
    const coinRedenominations = redenominations.filter(({ coinId }) => coinId === row.id);
    const formerSupply = stored ? findFormerSupply(stored, row.statistics, quotedAt) : null;
    const redenomination = stored && findNewRedenomination(stored, formerSupply, row, quotedAt);
    if (redenomination) {
      state.previousPriceUsd &&= convertPrice(state.previousPriceUsd, redenomination);
      coinRedenominations.push(redenomination);
      result.redenominated.push({ symbol: row.symbol, redenomination });
    }
    const convertedRow = coinRedenominations.reduce(
      (current, next) => convertFeedRow(current, next, quotedAt),
      row,
    );
    // V8 merges two spread objects with different keys several times slower than Object.assign.
    result.accepted.push(
      Object.assign({}, convertedRow, state, { formerSupply: redenomination ? null : formerSupply }),
    );
  }
  return result;
}

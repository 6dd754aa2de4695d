import { DAY_MS, MINUTE_MS } from '../../durations.js';
import type { FeedCoin } from '../../gateways/priceSource.js';
import type { CoinRow } from './tables.js';

export const MAX_QUOTE_AGE_MS = MINUTE_MS;
export const MAX_FEED_AGE_MS = 5 * MINUTE_MS;
// After a longer interval without a sample, the coin's history is backfilled again.
const MAX_SAMPLE_GAP_MS = 15 * MINUTE_MS;
const MAX_UNCONFIRMED_MOVE = 0.5;

type QuoteTimes = Pick<CoinRow, 'quotedAt' | 'feedUpdatedAt'>;

/** The columns of a coin that decide whether an order can fill. */
type QuoteStatus = QuoteTimes & Pick<CoinRow, 'pendingFeedUpdatedAt'>;

/** The columns of a coin that a poll's rules read and write. */
export type QuoteState = QuoteTimes &
  Pick<CoinRow, 'priceUsd' | 'previousPriceUsd' | 'quotedSince' | 'pendingPriceUsd' | 'pendingFeedUpdatedAt'>;

type QuoteDecision =
  | { isAccepted: true; state: QuoteState }
  | { isAccepted: false; pendingPriceUsd: string; pendingFeedUpdatedAt: Date };

const getAgeMs = (time: Date, now: Date) => now.getTime() - time.getTime();

export const isStaleOnArrival = ({ quotedAt, feedUpdatedAt }: QuoteTimes) =>
  getAgeMs(feedUpdatedAt, quotedAt) > MAX_FEED_AGE_MS;

/** The time that a user is shown: receiving a stale feed row again does not make its price any newer. */
export const getQuoteTime = (times: QuoteTimes) =>
  isStaleOnArrival(times) ? times.feedUpdatedAt : times.quotedAt;

export const isQuoteStale = (times: QuoteTimes, now: Date) =>
  getAgeMs(times.quotedAt, now) > MAX_QUOTE_AGE_MS || getAgeMs(times.feedUpdatedAt, now) > MAX_FEED_AGE_MS;

/** False for a stale quote, and while a move of more than 50% waits for confirmation. */
export const isQuoteTradable = (status: QuoteStatus, now: Date) =>
  !isQuoteStale(status, now) && status.pendingFeedUpdatedAt === null;

/** The time of the newest row received, confirmed or not. A pending time after `now` is a feed's clock error. */
function getNewestRowTime({ feedUpdatedAt, pendingFeedUpdatedAt }: QuoteStatus, now: Date): Date {
  return pendingFeedUpdatedAt && pendingFeedUpdatedAt <= now ? pendingFeedUpdatedAt : feedUpdatedAt;
}

/** After 24 hours without a new row, a position can be sold at the last quote. */
export const isQuoteExpired = (status: QuoteStatus, now: Date) =>
  getAgeMs(getNewestRowTime(status, now), now) > DAY_MS;

/** True for a row of a poll that is older than the stored quote, and for a row with an older feed time. */
export function isRowOutdated(stored: QuoteStatus, row: FeedCoin, quotedAt: Date): boolean {
  if (stored.quotedAt > quotedAt) return true;
  return row.feedUpdatedAt !== null && row.feedUpdatedAt < getNewestRowTime(stored, quotedAt);
}

export function isLargeMove(fromPriceUsd: string | number, toPriceUsd: string | number): boolean {
  return Math.abs(Number(toPriceUsd) / Number(fromPriceUsd) - 1) > MAX_UNCONFIRMED_MOVE;
}

/** A time in the future counts as now. Without a time, the row counts as updated when its price changes. */
function resolveFeedUpdatedAt(stored: QuoteState | undefined, row: FeedCoin, quotedAt: Date): Date {
  if (row.feedUpdatedAt) return row.feedUpdatedAt < quotedAt ? row.feedUpdatedAt : quotedAt;
  return stored && Number(stored.priceUsd) === Number(row.priceUsd) ? stored.feedUpdatedAt : quotedAt;
}

function createAcceptedState(
  stored: QuoteState | undefined,
  priceUsd: string,
  times: QuoteTimes,
): QuoteState {
  const continuesRun =
    stored &&
    (isStaleOnArrival(times) || getAgeMs(getQuoteTime(stored), times.quotedAt) <= MAX_SAMPLE_GAP_MS);
  // Skipping stale prices lets an alert see a crossing that happened while the coin was stale.
  const previousPriceUsd = stored && isStaleOnArrival(stored) ? stored.previousPriceUsd : stored?.priceUsd;
  return {
    priceUsd,
    previousPriceUsd: previousPriceUsd ?? null,
    quotedAt: times.quotedAt,
    quotedSince: continuesRun ? stored.quotedSince : times.quotedAt,
    feedUpdatedAt: times.feedUpdatedAt,
    pendingPriceUsd: null,
    pendingFeedUpdatedAt: null,
  };
}

/** Accepts a feed row, unless it moves the price by more than 50% and confirms no earlier row. */
export function decideQuote(stored: QuoteState | undefined, row: FeedCoin, quotedAt: Date): QuoteDecision {
  const feedUpdatedAt = resolveFeedUpdatedAt(stored, row, quotedAt);
  if (stored && isLargeMove(stored.priceUsd, row.priceUsd)) {
    const { pendingPriceUsd, pendingFeedUpdatedAt } = stored;
    // The unclamped time, so that a repeated row from a feed whose clock is ahead cannot confirm itself.
    const rowTime = row.feedUpdatedAt ?? quotedAt;
    const matchesPending =
      pendingPriceUsd !== null &&
      pendingFeedUpdatedAt !== null &&
      !isLargeMove(pendingPriceUsd, row.priceUsd);
    if (!matchesPending || rowTime <= pendingFeedUpdatedAt)
      return { isAccepted: false, pendingPriceUsd: row.priceUsd, pendingFeedUpdatedAt: rowTime };
  }
  return { isAccepted: true, state: createAcceptedState(stored, row.priceUsd, { quotedAt, feedUpdatedAt }) };
}

/** Keeps the most recently updated row of each id. */
export function removeDuplicateCoins(rows: FeedCoin[]): FeedCoin[] {
  const rowsById = new Map<string, FeedCoin>();
  for (const row of rows) {
    const earlierRow = rowsById.get(row.id);
    if (!earlierRow || Number(row.feedUpdatedAt) > Number(earlierRow.feedUpdatedAt))
      rowsById.set(row.id, row);
  }
  return [...rowsById.values()];
}

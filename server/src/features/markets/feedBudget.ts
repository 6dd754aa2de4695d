import { createHash } from 'node:crypto';
import { lte, sql } from 'drizzle-orm';
import type { Request } from 'express';
import pLimit from 'p-limit';
import { getSingleRow } from '../../db/rows.js';
import { runInTransaction } from '../../db/runInTransaction.js';
import type { Dependencies } from '../../dependencies.js';
import { MINUTE_MS } from '../../durations.js';
import { getClientNetwork } from '../../http/getClientNetwork.js';
import {
  calculateFeedLimits,
  countAvailableOptionalRequests,
  countAvailableSelectionRequests,
  type FeedUsage,
} from './feedLimits.js';
import { feedRequests } from './tables.js';

/** The feed's requests per minute, shared by all instances. The pages of the list are reserved and never refused. */
export interface FeedBudget {
  /** Reserves up to `requestCount` of a poll's requests for coins by id, and resolves to the number granted. */
  reserveSelectionRequests(requestCount: number): Promise<number>;
  /**
   * Reserves one request other than a poll's. `feedClient` is whoever causes it: a user id, the result of
   * `getFeedClient`, or the name of a job. Resolves to false when the budget or that client's share is exhausted.
   */
  reserveOptionalRequest(feedClient: string): Promise<boolean>;
}

/** Identifies the sender of a public request. */
export const getFeedClient = (request: Request) => getClientNetwork(request.ip);

export function createFeedBudget({
  config,
  clock,
  pool,
}: Pick<Dependencies, 'config' | 'clock' | 'pool'>): FeedBudget {
  const limits = calculateFeedLimits(config);
  // Optional reservations wait in memory, so that they hold one pooled connection at most.
  const runSerially = pLimit(1);

  /** A log rather than a counter per minute, which would allow twice the limit across a boundary. */
  function reserveRequests(clientHash: string | null, countGranted: (usage: FeedUsage) => number) {
    return runInTransaction(pool, async (transaction) => {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('feed_budget'))`);
      const requestedAt = clock.now();
      const windowStart = new Date(requestedAt.getTime() - MINUTE_MS);
      await transaction.delete(feedRequests).where(lte(feedRequests.requestedAt, windowStart));
      const usage = await transaction
        .select({
          selectionCount: sql`count(*) FILTER (WHERE ${feedRequests.clientHash} IS NULL)`.mapWith(Number),
          optionalCount: sql`count(${feedRequests.clientHash})`.mapWith(Number),
          clientCount: sql`count(*) FILTER (WHERE ${feedRequests.clientHash} = ${clientHash})`.mapWith(
            Number,
          ),
        })
        .from(feedRequests);
      const grantedCount = countGranted(getSingleRow(usage));
      const rows = Array.from({ length: grantedCount }, () => ({ requestedAt, clientHash }));
      if (grantedCount > 0) await transaction.insert(feedRequests).values(rows);
      return grantedCount;
    });
  }

  return {
    reserveSelectionRequests: (requestCount) =>
      reserveRequests(null, (usage) =>
        Math.min(requestCount, countAvailableSelectionRequests(limits, usage)),
      ),

    async reserveOptionalRequest(feedClient) {
      // The hash keeps addresses and user ids out of the table.
      const clientHash = createHash('sha256').update(feedClient).digest('base64url');
      const grantedCount = await runSerially(() =>
        reserveRequests(clientHash, (usage) => Math.min(1, countAvailableOptionalRequests(limits, usage))),
      );
      return grantedCount === 1;
    },
  };
}

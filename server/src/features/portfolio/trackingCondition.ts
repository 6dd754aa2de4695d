import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { transactions } from './tables.js';

/** Tests an upper bound of each user's holding: it ignores fees, and counts a returned deposit as new quantity. */
export const createHoldingTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (
    SELECT FROM ${transactions} WHERE ${transactions.coinId} = ${coinId} GROUP BY ${transactions.userId}
    HAVING sum(CASE
      WHEN ${transactions.side} = 'buy' THEN ${transactions.quantity}
      WHEN ${transactions.kind} = 'trade' OR ${transactions.isExternal} THEN -${transactions.quantity}
    END) > 0
  )`;

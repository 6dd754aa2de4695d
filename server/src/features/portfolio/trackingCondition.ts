import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { transactions } from './tables.js';

/** Tests an upper bound of each user's holding: it ignores fees, and counts a returned deposit as new quantity. */
const matchPositiveQuantity = sql`sum(CASE
      WHEN ${transactions.side} = 'buy' THEN ${transactions.quantity}
      WHEN ${transactions.kind} = 'trade' OR ${transactions.isExternal} THEN -${transactions.quantity}
    END) > 0`;

export const selectHeldCoinIds = (userId: SQLWrapper): SQL =>
  sql`SELECT ${transactions.coinId} FROM ${transactions} WHERE ${transactions.userId} = ${userId}
    GROUP BY ${transactions.coinId} HAVING ${matchPositiveQuantity}`;

export const createHoldingTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (
    SELECT FROM ${transactions} WHERE ${transactions.coinId} = ${coinId} GROUP BY ${transactions.userId}
    HAVING ${matchPositiveQuantity}
  )`;

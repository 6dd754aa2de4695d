import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { transactions } from './tables.js';

export const createHoldingTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (
    SELECT FROM ${transactions} WHERE ${transactions.coinId} = ${coinId} GROUP BY ${transactions.userId}
    HAVING sum(CASE ${transactions.side} WHEN 'buy' THEN ${transactions.quantity} ELSE -${transactions.quantity} END) > 0
  )`;

import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { watchItems } from './tables.js';

export const createWatchlistTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (SELECT FROM ${watchItems} WHERE ${watchItems.coinId} = ${coinId})`;

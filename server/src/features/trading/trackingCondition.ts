import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { isOpenTrade, mockTrades } from './tables.js';

export const createPositionTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (SELECT FROM ${mockTrades} WHERE ${mockTrades.coinId} = ${coinId} AND ${isOpenTrade})`;

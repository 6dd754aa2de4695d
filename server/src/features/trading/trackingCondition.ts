import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { mockLimitOrders, mockTrades, openTradeCondition, waitingOrderCondition } from './tables.js';

export const createPositionTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (SELECT FROM ${mockTrades} WHERE ${mockTrades.coinId} = ${coinId} AND ${openTradeCondition})`;

export const createLimitOrderTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (SELECT FROM ${mockLimitOrders} WHERE ${mockLimitOrders.coinId} = ${coinId} AND ${waitingOrderCondition})`;

import { sql } from 'drizzle-orm';
import type { TrackingCondition } from '../markets/marketConsumers.js';
import { priceAlerts } from './tables.js';

export const createAlertTrackingCondition: TrackingCondition = (coinId) =>
  sql`EXISTS (SELECT FROM ${priceAlerts} WHERE ${priceAlerts.coinId} = ${coinId})`;

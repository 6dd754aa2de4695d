import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { watchItems } from './tables.js';

export const selectWatchedCoinIds = (userId: SQLWrapper): SQL =>
  sql`SELECT ${watchItems.coinId} FROM ${watchItems} WHERE ${watchItems.userId} = ${userId}`;

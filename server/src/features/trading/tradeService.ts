import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createNextCursor, cursorTimeSchema, decodeCursor } from '../../http/cursor.js';
import { getAccount } from './accountRepository.js';
import { findTradeOrders } from './orderRepository.js';
import { applyPriceExtremes } from './priceExtremes.js';
import type { TradePageQuery } from './schemas.js';
import { serializeOrder, serializeTrade } from './serializers.js';
import { findClosedTrades, findTradesByIds } from './tradeRepository.js';

const MAX_LISTED_ORDER_COUNT = 100;

const sortKeySchema = z.tuple([z.int32(), cursorTimeSchema, z.uuid()]);

export async function listClosedTrades(
  database: Database,
  userId: string,
  { archived, cursor, limit }: TradePageQuery,
) {
  const rows = await findClosedTrades(database, await getAccount(database, userId), {
    isArchived: archived === 'true',
    before: cursor ? decodeCursor(sortKeySchema, cursor) : undefined,
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map(serializeTrade),
    nextCursor: createNextCursor(rows, limit, (row) => [row.resetCount, row.exitAt, row.id]),
  };
}

/** Finds the latest feedback on one trade alone. The composition root supplies it. */
export type FeedbackIdFinder = (
  database: Database,
  userId: string,
  tradeId: string,
) => Promise<string | null>;

export async function getTradeDetail(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  tradeId: string,
  findFeedbackId: FeedbackIdFinder,
) {
  const [trade] = await findTradesByIds(database, userId, [tradeId]);
  if (!trade) throw new ApiError(404, 'not_found');
  const [position] = trade.status === 'open' ? await applyPriceExtremes(database, [trade], clock.now()) : [];
  const orders = await findTradeOrders(database, tradeId, MAX_LISTED_ORDER_COUNT);
  return {
    trade: serializeTrade(position ?? trade),
    orders: orders.map(serializeOrder),
    feedbackId: await findFeedbackId(database, userId, tradeId),
  };
}

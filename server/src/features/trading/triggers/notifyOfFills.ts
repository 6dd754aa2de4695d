import { sql } from 'drizzle-orm';
import { runInTransaction } from '../../../db/runInTransaction.js';
import { insertNotifications } from '../../notifications/notificationService.js';
import { orderFillNotification } from '../orderNotifications.js';
import type { TradingDependencies } from '../tradingTransaction.js';

/** Inserts the notification of each triggered fill exactly once. In bulk, because one send job per fill is slow. */
export function notifyOfFills({ pool, clock }: TradingDependencies): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    // Nothing here waits for a lock, so it cannot deadlock with a deletion. The next run finds the skipped rows.
    const { rows } = await transaction.execute<{ userId: string; parameters: unknown }>(sql`
      WITH pending AS (
        SELECT mock_orders.user_id, mock_orders.id FROM mock_orders JOIN users ON users.id = mock_orders.user_id
        WHERE is_notification_pending
        FOR KEY SHARE OF users SKIP LOCKED FOR NO KEY UPDATE OF mock_orders SKIP LOCKED
      ), fills AS (
        UPDATE mock_orders SET is_notification_pending = false FROM pending
        WHERE mock_orders.user_id = pending.user_id AND mock_orders.id = pending.id
        RETURNING mock_orders.*
      )
      SELECT fills.user_id AS "userId", json_build_object(
        'type', fills.type, 'tradeId', trade.id, 'coinId', coin.id, 'symbol', coin.symbol,
        'priceUsd', fills.price_usd::text, 'triggerPriceUsd', fills.trigger_price_usd::text,
        'amountUsdt', fills.amount_usdt::text, 'pnlUsdt', CASE WHEN fills.side = 'sell' THEN trade.pnl_usdt::text END
      ) AS parameters
      FROM fills JOIN mock_trades AS trade ON trade.id = fills.trade_id JOIN coins AS coin ON coin.id = trade.coin_id
      ORDER BY fills.filled_at, fills.sequence_number`);
    const recipients = rows.map(({ userId, parameters }) => ({
      userId,
      parameters: orderFillNotification.parameters.parse(parameters),
    }));
    await insertNotifications(transaction, orderFillNotification, recipients, clock.now());
  });
}

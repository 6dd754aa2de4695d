import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Snapshot } from '../markets/marketConsumers.js';
import { insertNotifications } from '../notifications/notificationService.js';
import { priceAlertNotification, type PriceAlertParameters } from './priceAlertNotification.js';

/**
 * Deactivates every alert whose target was crossed and inserts its notification.
 * A crossing starts strictly on one side of the target and ends on it or beyond.
 */
export async function evaluateAlerts(
  transaction: Database,
  { quotedAt, priceChanges }: Pick<Snapshot, 'quotedAt' | 'priceChanges'>,
): Promise<void> {
  const { rows } = await transaction.execute<{ userId: string; parameters: PriceAlertParameters }>(sql`
    WITH crossed AS (
      SELECT alert.user_id, alert.id, change."priceUsd" AS price_usd
      FROM json_to_recordset(${JSON.stringify(priceChanges)})
        AS change ("coinId" text, "previousPriceUsd" numeric, "priceUsd" numeric)
      -- LATERAL with a lock makes this one index range scan per coin, whatever the planner estimates.
      CROSS JOIN LATERAL (
        SELECT user_id, id FROM price_alerts
        WHERE active
          AND coin_id = change."coinId"
          AND direction = CASE WHEN change."priceUsd" > change."previousPriceUsd" THEN 'above' ELSE 'below' END
          AND target BETWEEN least(change."previousPriceUsd", change."priceUsd")
            AND greatest(change."previousPriceUsd", change."priceUsd")
          AND target <> change."previousPriceUsd"
        FOR NO KEY UPDATE
      ) AS alert
    ), fired AS (
      UPDATE price_alerts AS alert SET active = false, fired_at = ${quotedAt}, fired_price_usd = crossed.price_usd
      FROM crossed WHERE (alert.user_id, alert.id) = (crossed.user_id, crossed.id)
      RETURNING alert.*
    )
    SELECT fired.user_id AS "userId", json_build_object(
      'coinId', coins.id, 'symbol', coins.symbol, 'name', coins.name, 'direction', fired.direction,
      'target', fired.target::text, 'priceUsd', fired.fired_price_usd::text) AS parameters
    FROM fired JOIN coins ON coins.id = fired.coin_id`);
  await insertNotifications(transaction, priceAlertNotification, rows, quotedAt);
}

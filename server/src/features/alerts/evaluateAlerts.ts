import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { PriceChange, Snapshot } from '../markets/marketConsumers.js';
import { insertNotifications } from '../notifications/notificationService.js';
import { advanceEvaluatedRates } from './evaluatedRates.js';
import { priceAlertNotification, type PriceAlertParameters } from './priceAlertNotification.js';

/** A new rate also moves the coins whose USD price is unchanged. */
function listAllQuotes({ priceChanges, tradableQuotes }: Snapshot): PriceChange[] {
  const changesByCoinId = new Map(priceChanges.map((change) => [change.coinId, change]));
  return tradableQuotes.map(
    (quote) => changesByCoinId.get(quote.coinId) ?? { ...quote, previousPriceUsd: quote.priceUsd },
  );
}

/**
 * Deactivates every alert whose target was crossed in the alert's own currency, and inserts its notification.
 * A crossing starts strictly on one side of the target and ends on it or beyond.
 */
export async function evaluateAlerts(transaction: Database, snapshot: Snapshot): Promise<void> {
  const { quotedAt } = snapshot;
  const rateChanges = await advanceEvaluatedRates(transaction);
  const hasNewRate = rateChanges.some(({ previousRate, rate }) => previousRate !== rate);
  const priceChanges = hasNewRate ? listAllQuotes(snapshot) : snapshot.priceChanges;

  const { rows } = await transaction.execute<{ userId: string; parameters: PriceAlertParameters }>(sql`
    WITH used_rates AS MATERIALIZED (
      SELECT * FROM json_to_recordset(${JSON.stringify(rateChanges)}) AS rate (currency text, "previousRate" numeric, rate numeric)
      WHERE (SELECT true FROM price_alerts WHERE active AND currency = rate.currency ORDER BY coin_id LIMIT 1)
    ), changes AS (
      SELECT "coinId" AS coin_id, currency, "priceUsd" AS price_usd,
        "previousPriceUsd" * "previousRate" AS previous_price, "priceUsd" * rate AS price
      FROM used_rates, json_to_recordset(${JSON.stringify(priceChanges)})
        AS change ("coinId" text, "previousPriceUsd" numeric, "priceUsd" numeric)
    ), crossed AS (
      SELECT alert.user_id, alert.id, change.price_usd, change.price
      FROM changes AS change
      -- LATERAL with a lock makes this one index range scan per coin and currency, whatever the planner estimates.
      CROSS JOIN LATERAL (
        SELECT user_id, id FROM price_alerts
        WHERE active
          AND currency = change.currency
          AND coin_id = change.coin_id
          AND direction = CASE WHEN change.price > change.previous_price THEN 'above' ELSE 'below' END
          AND target BETWEEN least(change.previous_price, change.price) AND greatest(change.previous_price, change.price)
          AND target <> change.previous_price
        FOR NO KEY UPDATE
      ) AS alert
    ), fired AS (
      UPDATE price_alerts AS alert SET active = false, fired_at = ${quotedAt}, fired_price_usd = crossed.price_usd
      FROM crossed WHERE (alert.user_id, alert.id) = (crossed.user_id, crossed.id)
      RETURNING alert.*, crossed.price
    )
    SELECT fired.user_id AS "userId", json_build_object(
      'coinId', coins.id, 'symbol', coins.symbol, 'name', coins.name, 'direction', fired.direction,
      'target', fired.target::text, 'priceUsd', fired.fired_price_usd::text,
      'currency', fired.currency, 'price', fired.price::text) AS parameters
    FROM fired JOIN coins ON coins.id = fired.coin_id`);
  await insertNotifications(transaction, priceAlertNotification, rows, quotedAt);
}

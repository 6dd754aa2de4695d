import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { TradableQuote } from '../markets/marketConsumers.js';
import { recordExcursion } from './excursions.js';
import type { MockTradeRow } from './tables.js';

/**
 * A snapshot step. A quote replaces the highs at or below it and the lows at or above it, so the remaining rows give
 * the highest and lowest quote since any time.
 */
export async function recordPriceExtremes(
  transaction: Database,
  { quotedAt, priceChanges }: { quotedAt: Date; priceChanges: TradableQuote[] },
): Promise<void> {
  await transaction.execute(sql`
    WITH held_quotes AS (
      SELECT "coinId" AS coin_id, "priceUsd" AS price_usd
      FROM json_to_recordset(${JSON.stringify(priceChanges)}::json) AS quote ("coinId" text, "priceUsd" numeric)
      CROSS JOIN LATERAL (SELECT FROM mock_trades WHERE coin_id = quote."coinId" AND status = 'open' LIMIT 1) AS position
    ), replacing_quotes AS (
      -- An unfilled trigger still needs the extremes up to its own quote.
      SELECT * FROM held_quotes WHERE coin_id NOT IN (SELECT coin_id FROM mock_order_triggers)
    ), replaced_highs AS (
      DELETE FROM mock_price_extremes AS extreme USING replacing_quotes AS quote
      WHERE extreme.coin_id = quote.coin_id AND kind = 'high' AND extreme.price_usd <= quote.price_usd
    ), replaced_lows AS (
      DELETE FROM mock_price_extremes AS extreme USING replacing_quotes AS quote
      WHERE extreme.coin_id = quote.coin_id AND kind = 'low' AND extreme.price_usd >= quote.price_usd
    )
    INSERT INTO mock_price_extremes (coin_id, kind, price_usd, quoted_at)
    SELECT coin_id, kind, price_usd, ${quotedAt}::timestamptz FROM held_quotes, unnest(ARRAY['high', 'low']) AS kind`);
}

/** `positions` with the excursions that their coins' quotes have made between `excursionsQuotedAt` and `until`. */
export async function applyPriceExtremes(
  database: Database,
  positions: MockTradeRow[],
  until: Date,
): Promise<MockTradeRow[]> {
  if (positions.length === 0) return [];
  const periods = positions.map(({ coinId, excursionsQuotedAt, entryAt }) => ({
    coinId,
    since: excursionsQuotedAt ?? entryAt,
  }));
  const periodCondition = sql`coin_id = period."coinId" AND quoted_at > period.since AND quoted_at <= ${until}`;
  const { rows } = await database.execute<{ coinId: string; priceUsd: string; quotedAt: string }>(sql`
    SELECT period."coinId", price_usd AS "priceUsd", to_json(quoted_at) AS "quotedAt"
    FROM json_to_recordset(${JSON.stringify(periods)}::json) AS period ("coinId" text, since timestamptz)
    CROSS JOIN LATERAL (
      (SELECT * FROM mock_price_extremes WHERE kind = 'high' AND ${periodCondition} ORDER BY price_usd DESC LIMIT 1)
      UNION ALL
      (SELECT * FROM mock_price_extremes WHERE kind = 'low' AND ${periodCondition} ORDER BY price_usd LIMIT 1)
    ) AS extreme`);
  return positions.map((position) =>
    rows
      .filter(({ coinId }) => coinId === position.coinId)
      .reduce(
        (trade, { priceUsd, quotedAt }) => recordExcursion(trade, priceUsd, new Date(quotedAt)),
        position,
      ),
  );
}

import { doublePrecision, pgTable, smallint } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';

/** One Fear & Greed reading per hour, with the three inputs that it was computed from. */
export const sentimentReadings = pgTable('sentiment_readings', {
  hour: timestampColumn().primaryKey(),
  value: smallint().notNull(),
  medianChange24hPct: doublePrecision().notNull(),
  risingSharePct: doublePrecision().notNull(),
  dailyVolatilityPct: doublePrecision().notNull(),
});

export type SentimentReading = typeof sentimentReadings.$inferSelect;

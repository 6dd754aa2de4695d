CREATE TABLE "alert_evaluated_rates" (
	"currency" text PRIMARY KEY NOT NULL,
	"units_per_usd" numeric NOT NULL
);
--> statement-breakpoint
DROP INDEX "price_alerts_crossing_index";--> statement-breakpoint
ALTER TABLE "price_alerts" ADD COLUMN "currency" text DEFAULT 'USD' NOT NULL;--> statement-breakpoint
ALTER TABLE "sparklines" ADD COLUMN "range_pct" double precision;--> statement-breakpoint
CREATE INDEX "price_alerts_crossing_index" ON "price_alerts" USING btree ("currency","coin_id","direction","target") WHERE "price_alerts"."active";
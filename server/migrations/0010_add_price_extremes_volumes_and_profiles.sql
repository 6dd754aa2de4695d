CREATE TABLE "coin_profiles" (
	"coin_id" text PRIMARY KEY NOT NULL,
	"profile" jsonb NOT NULL,
	"refresh_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_volumes" (
	"coin_id" text NOT NULL,
	"day_start" timestamp (3) with time zone NOT NULL,
	"volume_usd" double precision NOT NULL,
	CONSTRAINT "daily_volumes_coin_id_day_start_pk" PRIMARY KEY("coin_id","day_start")
);
--> statement-breakpoint
DROP INDEX "price_points_chart_index";--> statement-breakpoint
ALTER TABLE "price_points" ADD COLUMN "high_usd" numeric;--> statement-breakpoint
ALTER TABLE "price_points" ADD COLUMN "low_usd" numeric;--> statement-breakpoint
CREATE INDEX "price_points_chart_index" ON "price_points" USING btree ("coin_id","time","price_usd","high_usd","low_usd","source_interval_minutes");--> statement-breakpoint
-- The daily backfill is repeated, because it now stores each day's volume.
DELETE FROM "history_backfills" WHERE "resolution" = 'daily';

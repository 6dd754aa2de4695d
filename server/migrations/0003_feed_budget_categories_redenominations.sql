CREATE TABLE "categories" (
	"id" text PRIMARY KEY NOT NULL,
	"coin_ids" text[] DEFAULT '{}' NOT NULL,
	"refresh_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_requests" (
	"requested_at" timestamp (3) with time zone NOT NULL,
	"client_hash" text
);
--> statement-breakpoint
CREATE TABLE "redenominations" (
	"coin_id" text NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"old_unit_count" numeric NOT NULL,
	"new_unit_count" numeric NOT NULL,
	CONSTRAINT "redenominations_coin_id_time_pk" PRIMARY KEY("coin_id","time")
);
--> statement-breakpoint
ALTER TABLE "coins" ADD COLUMN "requested_at" timestamp (3) with time zone;
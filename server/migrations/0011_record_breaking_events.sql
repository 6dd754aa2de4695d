ALTER TABLE "breaking_news_pushes" ADD COLUMN "event_kind" text;--> statement-breakpoint
ALTER TABLE "breaking_news_pushes" ADD COLUMN "coin_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "breaking_news_pushes" ADD COLUMN "is_followed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "breaking_news_pushes" SET "event_kind" = nullif(split_part("topic_key", ':', 1), 'other'), "coin_ids" = ARRAY[substring("topic_key" FROM ':(.*)')] WHERE "topic_key" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "breaking_news_pushes" DROP COLUMN "language";--> statement-breakpoint
ALTER TABLE "breaking_news_pushes" DROP COLUMN "topic_key";--> statement-breakpoint
ALTER TABLE "news_feed_states" DROP COLUMN "next_poll_at";
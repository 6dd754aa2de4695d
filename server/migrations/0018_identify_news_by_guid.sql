ALTER TABLE "news_items" DROP CONSTRAINT "news_items_url_unique";--> statement-breakpoint
ALTER TABLE "news_items" ADD COLUMN "guid" text;--> statement-breakpoint
CREATE INDEX "news_items_link_key_index" ON "news_items" USING btree (regexp_replace("url", '^https?://(www[.])?|/+(?=[?#]|$)|#.*$', '', 'g'));--> statement-breakpoint
CREATE INDEX "news_items_guid_index" ON "news_items" USING btree ("guid");
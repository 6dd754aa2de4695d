CREATE TABLE "exchange_rates" (
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"units_per_usd" numeric NOT NULL,
	CONSTRAINT "exchange_rates_currency_date_pk" PRIMARY KEY("currency","date")
);
--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "kind" text DEFAULT 'trade' NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "is_external" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "price" numeric;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "currency" text DEFAULT 'USD' NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "fee" numeric DEFAULT '0' NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "fee_coin_id" text;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "fee_usd" numeric DEFAULT '0' NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "time" time(0);--> statement-breakpoint
ALTER TABLE "transactions" ADD COLUMN "entry_number" integer;--> statement-breakpoint
-- Existing rows were paid in USD, and keep buys before sells within a date.
UPDATE "transactions" SET "price" = "price_usd", "entry_number" = CASE "side" WHEN 'buy' THEN 0 ELSE 1 END;--> statement-breakpoint
ALTER TABLE "transactions" ALTER COLUMN "price" SET NOT NULL, ALTER COLUMN "entry_number" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_fee_coin_id_coins_id_fk" FOREIGN KEY ("fee_coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transactions_user_id_fee_coin_id_index" ON "transactions" USING btree ("user_id","fee_coin_id") WHERE "transactions"."fee_coin_id" IS NOT NULL;
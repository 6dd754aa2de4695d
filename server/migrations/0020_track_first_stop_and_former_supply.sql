ALTER TABLE "coins" ADD COLUMN "former_supply" jsonb;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "was_first_stop_reached" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" RENAME COLUMN "last_buy_quoted_at" TO "excursions_quoted_at";

CREATE TABLE "mock_canceled_requests" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"canceled_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mock_canceled_requests_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mock_limit_orders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"status" text NOT NULL,
	"limit_price_usd" numeric NOT NULL,
	"amount_usdt" numeric NOT NULL,
	"stop_price_usd" numeric,
	"target_price_usd" numeric,
	"setup_tag" text,
	"entry_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mock_limit_orders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mock_order_triggers" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"price_usd" numeric NOT NULL,
	"quoted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "mock_order_triggers_user_id_kind_subject_id_pk" PRIMARY KEY("user_id","kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "mock_price_extremes" (
	"coin_id" text NOT NULL,
	"kind" text NOT NULL,
	"price_usd" numeric NOT NULL,
	"quoted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mock_accounts" ADD COLUMN "reset_request_id" uuid;--> statement-breakpoint
ALTER TABLE "mock_accounts" ADD COLUMN "last_order_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mock_orders" ADD COLUMN "type" text DEFAULT 'market' NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_orders" ADD COLUMN "trigger_price_usd" numeric;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "exit_reason" text;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "stop_price_usd" numeric;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "target_price_usd" numeric;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "setup_tag" text;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "entry_note" text;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "exit_note" text;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "first_stop_price_usd" numeric;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "was_stop_lowered" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "was_stop_removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "max_favorable_return_pct" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "max_adverse_return_pct" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "worst_return_pct" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD COLUMN "last_buy_quoted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mock_canceled_requests" ADD CONSTRAINT "mock_canceled_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_limit_orders" ADD CONSTRAINT "mock_limit_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mock_limit_orders_user_index" ON "mock_limit_orders" USING btree ("user_id") WHERE "mock_limit_orders"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "mock_limit_orders_limit_index" ON "mock_limit_orders" USING btree ("coin_id","limit_price_usd") WHERE "mock_limit_orders"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "mock_limit_orders_expiry_index" ON "mock_limit_orders" USING btree ("expires_at") WHERE "mock_limit_orders"."status" = 'waiting';--> statement-breakpoint
CREATE INDEX "mock_price_extremes_price_index" ON "mock_price_extremes" USING btree ("coin_id","kind","price_usd");--> statement-breakpoint
CREATE INDEX "mock_trades_stop_index" ON "mock_trades" USING btree ("coin_id","stop_price_usd") WHERE "mock_trades"."status" = 'open' AND "mock_trades"."stop_price_usd" IS NOT NULL;--> statement-breakpoint
CREATE INDEX "mock_trades_target_index" ON "mock_trades" USING btree ("coin_id","target_price_usd") WHERE "mock_trades"."status" = 'open' AND "mock_trades"."target_price_usd" IS NOT NULL;--> statement-breakpoint
-- The cost at an excursion is that of the earliest sequence of buys whose P/L at the excursion's price is the stored one.
WITH position_sizes AS (
	SELECT trade_id, sum(quantity) OVER buys AS quantity, sum(amount_usdt) OVER buys AS cost_usdt
	FROM mock_orders WHERE side = 'buy'
	WINDOW buys AS (PARTITION BY trade_id ORDER BY sequence_number)
), excursion_costs AS (
	SELECT trade.id,
		coalesce(min(size.cost_usdt) FILTER (
			WHERE size.quantity * trade.max_favorable_price - size.cost_usdt = trade.max_favorable_excursion_usdt
		), trade.cost_usdt) AS favorable_cost_usdt,
		coalesce(min(size.cost_usdt) FILTER (
			WHERE size.quantity * trade.max_adverse_price - size.cost_usdt = trade.max_adverse_excursion_usdt
		), trade.cost_usdt) AS adverse_cost_usdt
	FROM mock_trades AS trade LEFT JOIN position_sizes AS size ON size.trade_id = trade.id
	GROUP BY trade.id
)
UPDATE mock_trades SET
	exit_reason = CASE WHEN status = 'open' THEN NULL WHEN pnl_usdt IS NULL THEN 'reset' ELSE 'manual' END,
	max_favorable_return_pct = 100 * max_favorable_excursion_usdt / favorable_cost_usdt,
	max_adverse_return_pct = 100 * max_adverse_excursion_usdt / adverse_cost_usdt,
	worst_return_pct = 100 * max_adverse_excursion_usdt / adverse_cost_usdt
FROM excursion_costs WHERE excursion_costs.id = mock_trades.id;

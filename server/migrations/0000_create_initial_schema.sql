CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"rotated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"link_redeemed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	CONSTRAINT "sign_in_links_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"email_confirmed_at" timestamp (3) with time zone,
	"password_hash" text,
	"display_name" text NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"league" text DEFAULT 'iron' NOT NULL,
	"league_group_id" uuid,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"last_task_date" date
);
--> statement-breakpoint
CREATE TABLE "price_alerts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"direction" text NOT NULL,
	"target" numeric NOT NULL,
	"active" boolean NOT NULL,
	"fired_at" timestamp (3) with time zone,
	"fired_price_usd" numeric,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_alerts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "trade_feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"trade_ids" uuid[] NOT NULL,
	"status" text NOT NULL,
	"analysis" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"league" text NOT NULL,
	"week_start" date NOT NULL,
	"member_count" integer NOT NULL,
	"is_settled" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "league_weeks" (
	"user_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"group_id" uuid NOT NULL,
	"league" text NOT NULL,
	"week_xp" integer NOT NULL,
	"reached_at" timestamp (3) with time zone NOT NULL,
	"rank" integer,
	"movement" text,
	"next_league" text,
	"is_result_acknowledged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "league_weeks_user_id_week_start_pk" PRIMARY KEY("user_id","week_start"),
	CONSTRAINT "league_weeks_week_xp_positive" CHECK ("league_weeks"."week_xp" > 0)
);
--> statement-breakpoint
CREATE TABLE "coins" (
	"id" text PRIMARY KEY NOT NULL,
	"symbol" text NOT NULL,
	"name" text NOT NULL,
	"logo_url" text,
	"rank" integer,
	"price_usd" numeric NOT NULL,
	"previous_price_usd" numeric,
	"market_cap_usd" numeric,
	"volume24h_usd" numeric,
	"change24h_pct" double precision,
	"statistics" jsonb NOT NULL,
	"quoted_at" timestamp (3) with time zone NOT NULL,
	"quoted_since" timestamp (3) with time zone NOT NULL,
	"feed_updated_at" timestamp (3) with time zone NOT NULL,
	"pending_price_usd" numeric,
	"pending_feed_updated_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "history_backfills" (
	"coin_id" text NOT NULL,
	"resolution" text NOT NULL,
	"attempted_at" timestamp (3) with time zone NOT NULL,
	"is_successful" boolean NOT NULL,
	CONSTRAINT "history_backfills_coin_id_resolution_pk" PRIMARY KEY("coin_id","resolution")
);
--> statement-breakpoint
CREATE TABLE "price_points" (
	"coin_id" text NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"price_usd" numeric NOT NULL,
	"source_interval_minutes" smallint DEFAULT 0 NOT NULL,
	CONSTRAINT "price_points_coin_id_time_pk" PRIMARY KEY("coin_id","time")
);
--> statement-breakpoint
CREATE TABLE "sparklines" (
	"coin_id" text PRIMARY KEY NOT NULL,
	"levels" smallint[]
);
--> statement-breakpoint
CREATE TABLE "breaking_news_pushes" (
	"user_id" uuid NOT NULL,
	"cluster_id" uuid NOT NULL,
	"language" text NOT NULL,
	"topic_key" text,
	"pushed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "breaking_news_pushes_user_id_cluster_id_pk" PRIMARY KEY("user_id","cluster_id")
);
--> statement-breakpoint
CREATE TABLE "news_clusters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"language" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"coin_tags" text[] NOT NULL,
	"is_analysis" boolean NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	"is_pushed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_feed_states" (
	"url" text PRIMARY KEY NOT NULL,
	"etag" text,
	"last_modified" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"next_poll_at" timestamp (3) with time zone NOT NULL,
	"is_imported" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"cluster_id" uuid NOT NULL,
	"url" text NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"image_url" text,
	"source" text NOT NULL,
	"language" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"feed_date" timestamp (3) with time zone,
	"has_valid_date" boolean NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	"coin_tags" text[] NOT NULL,
	"is_analysis" boolean NOT NULL,
	"is_marked_breaking" boolean NOT NULL,
	"meets_breaking_rule" boolean NOT NULL,
	"is_from_first_import" boolean NOT NULL,
	CONSTRAINT "news_items_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "news_preferences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"alerts_enabled" boolean DEFAULT false NOT NULL,
	"languages" text[]
);
--> statement-breakpoint
CREATE TABLE "saved_news_items" (
	"user_id" uuid NOT NULL,
	"news_item_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_news_items_user_id_news_item_id_pk" PRIMARY KEY("user_id","news_item_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	"is_sent" boolean DEFAULT false NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "portfolio_revisions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"side" text NOT NULL,
	"quantity" numeric NOT NULL,
	"price_usd" numeric NOT NULL,
	"is_price_estimated" boolean DEFAULT false NOT NULL,
	"date" date NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	CONSTRAINT "transactions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "transactions_amounts_check" CHECK ("transactions"."quantity" > 0 AND "transactions"."price_usd" >= 0)
);
--> statement-breakpoint
CREATE TABLE "counted_activities" (
	"user_id" uuid NOT NULL,
	"deduplication_key" text NOT NULL,
	CONSTRAINT "counted_activities_user_id_deduplication_key_pk" PRIMARY KEY("user_id","deduplication_key")
);
--> statement-breakpoint
CREATE TABLE "progress_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"state" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "xp_awards" (
	"user_id" uuid NOT NULL,
	"source" text NOT NULL,
	"xp" integer NOT NULL,
	"awarded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "xp_awards_user_id_source_pk" PRIMARY KEY("user_id","source")
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"session_id" uuid NOT NULL,
	"notification_id" bigint NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"is_acknowledged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "push_messages_session_id_notification_id_pk" PRIMARY KEY("session_id","notification_id")
);
--> statement-breakpoint
CREATE TABLE "sentiment_readings" (
	"hour" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"value" smallint NOT NULL,
	"median_change24h_pct" double precision NOT NULL,
	"rising_share_pct" double precision NOT NULL,
	"daily_volatility_pct" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mock_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cash_usdt" numeric NOT NULL,
	"reset_count" integer DEFAULT 0 NOT NULL,
	"reset_at" timestamp (3) with time zone,
	"order_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "mock_accounts_cash_not_negative" CHECK ("mock_accounts"."cash_usdt" >= 0)
);
--> statement-breakpoint
CREATE TABLE "mock_orders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"trade_id" uuid NOT NULL,
	"reset_count" integer NOT NULL,
	"sequence_number" integer NOT NULL,
	"side" text NOT NULL,
	"quantity" numeric NOT NULL,
	"price_usd" numeric NOT NULL,
	"amount_usdt" numeric NOT NULL,
	"filled_at" timestamp (3) with time zone NOT NULL,
	"is_at_last_quote" boolean NOT NULL,
	"equity_usdt" numeric NOT NULL,
	"change_24h_pct" double precision,
	"coin_rank" integer,
	"bitcoin_price_usd" numeric,
	"fear_greed_value" integer,
	"cash_after_usdt" numeric NOT NULL,
	"positions_after" jsonb NOT NULL,
	"xp_lines" jsonb NOT NULL,
	CONSTRAINT "mock_orders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "mock_trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"reset_count" integer NOT NULL,
	"status" text NOT NULL,
	"quantity" numeric NOT NULL,
	"cost_usdt" numeric NOT NULL,
	"entry_at" timestamp (3) with time zone NOT NULL,
	"exit_price" numeric,
	"exit_at" timestamp (3) with time zone,
	"pnl_usdt" numeric,
	"max_favorable_excursion_usdt" numeric DEFAULT '0' NOT NULL,
	"max_favorable_price" numeric NOT NULL,
	"max_favorable_at" timestamp (3) with time zone NOT NULL,
	"max_adverse_excursion_usdt" numeric DEFAULT '0' NOT NULL,
	"max_adverse_price" numeric NOT NULL,
	"max_adverse_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watch_items" (
	"user_id" uuid NOT NULL,
	"coin_id" text NOT NULL,
	"position" integer NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "watch_items_user_id_coin_id_pk" PRIMARY KEY("user_id","coin_id")
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"user_id" uuid NOT NULL,
	"write_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applied_writes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	CONSTRAINT "applied_writes_user_id_write_id_pk" PRIMARY KEY("user_id","write_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_alerts" ADD CONSTRAINT "price_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trade_feedback" ADD CONSTRAINT "trade_feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_weeks" ADD CONSTRAINT "league_weeks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "league_weeks" ADD CONSTRAINT "league_weeks_group_id_league_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."league_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breaking_news_pushes" ADD CONSTRAINT "breaking_news_pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_items" ADD CONSTRAINT "news_items_cluster_id_news_clusters_id_fk" FOREIGN KEY ("cluster_id") REFERENCES "public"."news_clusters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "news_preferences" ADD CONSTRAINT "news_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_news_items" ADD CONSTRAINT "saved_news_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_news_items" ADD CONSTRAINT "saved_news_items_news_item_id_news_items_id_fk" FOREIGN KEY ("news_item_id") REFERENCES "public"."news_items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_revisions" ADD CONSTRAINT "portfolio_revisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_activities" ADD CONSTRAINT "counted_activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_states" ADD CONSTRAINT "progress_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_awards" ADD CONSTRAINT "xp_awards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_session_id_device_tokens_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."device_tokens"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_accounts" ADD CONSTRAINT "mock_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_orders" ADD CONSTRAINT "mock_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_orders" ADD CONSTRAINT "mock_orders_trade_id_mock_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."mock_trades"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_trades" ADD CONSTRAINT "mock_trades_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watch_items" ADD CONSTRAINT "watch_items_coin_id_coins_id_fk" FOREIGN KEY ("coin_id") REFERENCES "public"."coins"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_links_email_index" ON "sign_in_links" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_unique" ON "users" USING btree (lower("email"));--> statement-breakpoint
CREATE UNIQUE INDEX "users_display_name_unique" ON "users" USING btree (lower(translate("display_name", 'İı', 'ii')));--> statement-breakpoint
CREATE INDEX "price_alerts_crossing_index" ON "price_alerts" USING btree ("coin_id","direction","target") WHERE "price_alerts"."active";--> statement-breakpoint
CREATE INDEX "price_alerts_coin_id_index" ON "price_alerts" USING btree ("coin_id");--> statement-breakpoint
CREATE INDEX "trade_feedback_history_index" ON "trade_feedback" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "league_groups_open_index" ON "league_groups" USING btree ("week_start","league","member_count") WHERE NOT "league_groups"."is_settled";--> statement-breakpoint
CREATE INDEX "league_weeks_group_id_index" ON "league_weeks" USING btree ("group_id");--> statement-breakpoint
CREATE INDEX "price_points_chart_index" ON "price_points" USING btree ("coin_id","time","price_usd");--> statement-breakpoint
CREATE INDEX "news_clusters_time_index" ON "news_clusters" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "news_clusters_language_index" ON "news_clusters" USING btree ("language","published_at","id");--> statement-breakpoint
CREATE INDEX "news_clusters_analysis_index" ON "news_clusters" USING btree ("published_at","id") WHERE "news_clusters"."is_analysis";--> statement-breakpoint
CREATE INDEX "news_clusters_coin_tags_index" ON "news_clusters" USING gin ("coin_tags") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "news_clusters_search_index" ON "news_clusters" USING gin ("search_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "news_items_cluster_id_index" ON "news_items" USING btree ("cluster_id");--> statement-breakpoint
CREATE INDEX "news_items_published_at_index" ON "news_items" USING btree ("published_at");--> statement-breakpoint
CREATE INDEX "saved_news_items_news_item_id_index" ON "saved_news_items" USING btree ("news_item_id");--> statement-breakpoint
CREATE INDEX "notifications_history_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unsent_index" ON "notifications" USING btree ("id") WHERE NOT "notifications"."is_sent";--> statement-breakpoint
CREATE INDEX "transactions_coin_id_user_id_index" ON "transactions" USING btree ("coin_id","user_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "push_messages_notification_id_index" ON "push_messages" USING btree ("notification_id");--> statement-breakpoint
CREATE INDEX "mock_orders_trade_id_index" ON "mock_orders" USING btree ("trade_id");--> statement-breakpoint
CREATE INDEX "mock_orders_history_index" ON "mock_orders" USING btree ("user_id","reset_count","filled_at","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "mock_trades_position_unique" ON "mock_trades" USING btree ("user_id","coin_id") WHERE "mock_trades"."status" = 'open';--> statement-breakpoint
CREATE INDEX "mock_trades_position_coin_index" ON "mock_trades" USING btree ("coin_id") WHERE "mock_trades"."status" = 'open';--> statement-breakpoint
CREATE INDEX "mock_trades_history_index" ON "mock_trades" USING btree ("user_id","reset_count","exit_at","id");--> statement-breakpoint
CREATE INDEX "watch_items_coin_id_index" ON "watch_items" USING btree ("coin_id");--> statement-breakpoint
CREATE INDEX "applied_writes_user_id_sequence_number_index" ON "applied_writes" USING btree ("user_id","sequence_number");
CREATE TABLE "replay_results" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"scenario_id" text,
	"start_date" date NOT NULL,
	"return_pct" double precision NOT NULL,
	"holding_return_pct" double precision NOT NULL,
	"trade_count" integer NOT NULL,
	"random_baseline_percentile" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "replay_results_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "replay_results" ADD CONSTRAINT "replay_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "replay_results_user_time_index" ON "replay_results" USING btree ("user_id","created_at","id");
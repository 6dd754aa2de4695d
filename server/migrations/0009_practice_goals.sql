CREATE TABLE "practice_goals" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"feedback_id" uuid NOT NULL,
	"rule" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "trade_feedback" ADD COLUMN "goal_progress" jsonb;--> statement-breakpoint
ALTER TABLE "practice_goals" ADD CONSTRAINT "practice_goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_goals" ADD CONSTRAINT "practice_goals_feedback_id_trade_feedback_id_fk" FOREIGN KEY ("feedback_id") REFERENCES "public"."trade_feedback"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "practice_goals_feedback_id_index" ON "practice_goals" USING btree ("feedback_id");
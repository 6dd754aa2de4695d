CREATE TABLE "achievements" (
	"user_id" uuid NOT NULL,
	"code" text NOT NULL,
	"unlocked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "achievements_user_id_code_pk" PRIMARY KEY("user_id","code")
);
--> statement-breakpoint
CREATE TABLE "celebrations" (
	"user_id" uuid NOT NULL,
	"id" bigint NOT NULL,
	"content" jsonb NOT NULL,
	CONSTRAINT "celebrations_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "daily_tasks" (
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"type" text NOT NULL,
	"target" integer NOT NULL,
	"progress" integer NOT NULL,
	"xp_reward" integer NOT NULL,
	"done" boolean NOT NULL,
	CONSTRAINT "daily_tasks_user_id_date_type_pk" PRIMARY KEY("user_id","date","type")
);
--> statement-breakpoint
CREATE TABLE "user_progress" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"xp" integer DEFAULT 0 NOT NULL,
	"league" text DEFAULT 'iron' NOT NULL,
	"league_group_id" uuid,
	"streak_days" integer DEFAULT 0 NOT NULL,
	"last_task_date" date,
	"streak_expires_at" timestamp (3) with time zone,
	"task_date" date,
	"task_day_ends_at" timestamp (3) with time zone,
	"last_celebration_id" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_statistics" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"buy_count" integer DEFAULT 0 NOT NULL,
	"small_position_buy_count" integer DEFAULT 0 NOT NULL,
	"small_loss_count" integer DEFAULT 0 NOT NULL,
	"long_hold_win_count" integer DEFAULT 0 NOT NULL,
	"planned_trade_count" integer DEFAULT 0 NOT NULL,
	"profitable_month_count" integer DEFAULT 0 NOT NULL,
	"article_count" integer DEFAULT 0 NOT NULL,
	"lesson_count" integer DEFAULT 0 NOT NULL,
	"replay_count" integer DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"improved_habit_count" integer DEFAULT 0 NOT NULL,
	"alert_count" integer DEFAULT 0 NOT NULL,
	"transaction_count" integer DEFAULT 0 NOT NULL,
	"completed_task_count" integer DEFAULT 0 NOT NULL,
	"completed_day_count" integer DEFAULT 0 NOT NULL,
	"closed_trade_count" integer DEFAULT 0 NOT NULL,
	"win_count" integer DEFAULT 0 NOT NULL,
	"current_win_streak" integer DEFAULT 0 NOT NULL,
	"best_win_streak" integer DEFAULT 0 NOT NULL,
	"total_hold_ms" bigint DEFAULT 0 NOT NULL,
	"gross_profit_usdt" numeric DEFAULT '0' NOT NULL,
	"gross_loss_usdt" numeric DEFAULT '0' NOT NULL,
	"month_pnl_usdt" numeric DEFAULT '0' NOT NULL,
	"best_trade_id" uuid,
	"best_trade_coin_id" text,
	"best_trade_pnl_usdt" numeric,
	"last_close_utc_date" date,
	"daily_close_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "league_weeks" ADD COLUMN "task_xp" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "achievements" ADD CONSTRAINT "achievements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "celebrations" ADD CONSTRAINT "celebrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_tasks" ADD CONSTRAINT "daily_tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_progress" ADD CONSTRAINT "user_progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_statistics" ADD CONSTRAINT "user_statistics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO user_progress (
	user_id, xp, league, league_group_id, streak_days, last_task_date, streak_expires_at, task_date, task_day_ends_at,
	last_celebration_id)
SELECT id, xp, league, league_group_id, streak_days, last_task_date,
	to_timestamp(nullif((state ->> 'streakExpiresAtMs')::bigint, 0) / 1000.0),
	(state #>> '{day,date}')::date,
	to_timestamp((state #>> '{day,endsAtMs}')::bigint / 1000.0),
	coalesce((state ->> 'lastCelebrationId')::integer, 0)
FROM users LEFT JOIN progress_states ON user_id = id;--> statement-breakpoint
INSERT INTO daily_tasks (user_id, date, type, target, progress, xp_reward, done)
SELECT user_id, (state #>> '{day,date}')::date, task.type, task.target, task.progress, task."xpReward", task.done
FROM progress_states, jsonb_to_recordset(state #> '{day,tasks}')
	AS task (type text, target integer, progress integer, "xpReward" integer, done boolean);--> statement-breakpoint
-- The completed tasks of earlier days exist only in the XP ledger. Release 1 derived each reward from its target.
INSERT INTO daily_tasks (user_id, date, type, target, progress, xp_reward, done)
SELECT user_id, split_part(source, ':', 2)::date, type, target, target, xp, true
FROM xp_awards, split_part(source, ':', 3) AS type,
	LATERAL (SELECT CASE type WHEN 'read_news' THEN (xp - 5) / 5 WHEN 'make_trade' THEN (xp - 10) / 5 ELSE 1 END AS target) AS task
WHERE source LIKE 'task:%'
ON CONFLICT DO NOTHING;--> statement-breakpoint
INSERT INTO achievements (user_id, code, unlocked_at)
SELECT user_id, key, value::timestamptz FROM progress_states, jsonb_each_text(state -> 'unlockTimes');--> statement-breakpoint
INSERT INTO celebrations (user_id, id, content)
SELECT user_id, (value ->> 'id')::bigint, value - 'id'
FROM progress_states, jsonb_array_elements(state -> 'celebrations');--> statement-breakpoint
INSERT INTO user_statistics (
	user_id, buy_count, small_position_buy_count, small_loss_count, long_hold_win_count, profitable_month_count,
	article_count, review_count, improved_habit_count, alert_count, transaction_count, completed_task_count,
	completed_day_count, closed_trade_count, win_count, current_win_streak, best_win_streak, total_hold_ms,
	gross_profit_usdt, gross_loss_usdt, month_pnl_usdt, best_trade_id, best_trade_coin_id, best_trade_pnl_usdt,
	last_close_utc_date, daily_close_count)
SELECT user_id,
	coalesce((state #>> '{counters,buyCount}')::integer, 0),
	coalesce((state #>> '{counters,smallPositionBuyCount}')::integer, 0),
	coalesce((state #>> '{counters,smallLossCount}')::integer, 0),
	coalesce((state #>> '{counters,longHoldWinCount}')::integer, 0),
	coalesce((state #>> '{counters,profitableMonthCount}')::integer, 0),
	coalesce((state #>> '{counters,articleCount}')::integer, 0),
	coalesce((state #>> '{counters,reviewCount}')::integer, 0),
	coalesce((state #>> '{counters,improvedHabitCount}')::integer, 0),
	coalesce((state #>> '{counters,alertCount}')::integer, 0),
	coalesce((state #>> '{counters,transactionCount}')::integer, 0),
	coalesce((state #>> '{counters,completedTaskCount}')::integer, 0),
	coalesce((state #>> '{counters,completedDayCount}')::integer, 0),
	(state #>> '{trading,closedTradeCount}')::integer,
	(state #>> '{trading,winCount}')::integer,
	(state #>> '{trading,currentWinStreak}')::integer,
	(state #>> '{trading,bestWinStreak}')::integer,
	(state #>> '{trading,totalHoldMs}')::bigint,
	(state #>> '{trading,grossProfitUsdt}')::numeric,
	(state #>> '{trading,grossLossUsdt}')::numeric,
	(state #>> '{trading,monthPnlUsdt}')::numeric,
	(state #>> '{trading,bestTrade,id}')::uuid,
	(state #>> '{trading,bestTrade,coinId}')::text,
	(state #>> '{trading,bestTrade,pnlUsdt}')::numeric,
	(state #>> '{dailyCloses,utcDate}')::date,
	coalesce((state #>> '{dailyCloses,count}')::integer, 0)
FROM progress_states;--> statement-breakpoint
UPDATE league_weeks SET task_xp = least(week_xp, (
	SELECT coalesce(sum(xp), 0) FROM xp_awards
	WHERE xp_awards.user_id = league_weeks.user_id AND source LIKE 'task:%'
		AND (awarded_at AT TIME ZONE 'UTC')::date BETWEEN week_start AND week_start + 6));--> statement-breakpoint
-- Frees the slots of deleted accounts.
UPDATE league_groups SET member_count = (SELECT count(*) FROM league_weeks WHERE group_id = league_groups.id)
WHERE NOT is_settled;--> statement-breakpoint
DROP TABLE "progress_states";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "xp";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "league";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "league_group_id";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "streak_days";--> statement-breakpoint
ALTER TABLE "users" DROP COLUMN "last_task_date";
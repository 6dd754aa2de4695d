CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "notifications_unsent_index";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "time_zone" text;--> statement-breakpoint
UPDATE "sessions" SET "language" = "users"."language", "time_zone" = "users"."time_zone" FROM "users" WHERE "users"."id" = "sessions"."user_id";--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "language" SET NOT NULL, ALTER COLUMN "time_zone" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD COLUMN "user_id" uuid;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_links_user_id_index" ON "sign_in_links" USING btree ("user_id");--> statement-breakpoint
ALTER TABLE "notifications" DROP COLUMN "lease_expires_at";--> statement-breakpoint
-- Replaces the send_notifications jobs with one job per 200 unsent rows. A new database has no queue yet.
DO $$ BEGIN
	IF to_regnamespace('graphile_worker') IS NULL THEN RETURN; END IF;
	PERFORM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'send_notifications'));
	PERFORM graphile_worker.add_job('send_notification_batch', json_build_object('ids', json_agg(id)))
	FROM notifications WHERE NOT is_sent GROUP BY id / 200;
END $$;

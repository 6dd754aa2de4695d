CREATE TABLE "league_free_slots" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "league_free_slots_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"group_id" uuid NOT NULL,
	"league" text NOT NULL,
	"week_start" date NOT NULL
);
--> statement-breakpoint
DROP INDEX "league_groups_open_index";--> statement-breakpoint
ALTER TABLE "league_free_slots" ADD CONSTRAINT "league_free_slots_group_id_league_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."league_groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "league_free_slots_week_index" ON "league_free_slots" USING btree ("week_start","league","id");--> statement-breakpoint
CREATE INDEX "league_groups_open_index" ON "league_groups" USING btree ("week_start") WHERE NOT "league_groups"."is_settled";--> statement-breakpoint
INSERT INTO "league_free_slots" ("group_id", "league", "week_start")
SELECT "id", "league", "week_start" FROM "league_groups", generate_series("member_count" + 1, 30)
WHERE NOT "is_settled" ORDER BY "member_count" DESC, "id";--> statement-breakpoint
ALTER TABLE "league_groups" DROP COLUMN "member_count";
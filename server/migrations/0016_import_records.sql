CREATE TABLE "import_records" (
	"user_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"source" text NOT NULL,
	"identity" text NOT NULL,
	"row_id" text NOT NULL,
	CONSTRAINT "import_records_user_id_transaction_id_source_pk" PRIMARY KEY("user_id","transaction_id","source")
);
--> statement-breakpoint
ALTER TABLE "import_records" ADD CONSTRAINT "import_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
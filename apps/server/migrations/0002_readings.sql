CREATE TABLE "readings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"charged_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"spread" text NOT NULL,
	"reading_date" date NOT NULL,
	"sign_at_time" text NOT NULL,
	"cards" jsonb NOT NULL,
	"question" text NOT NULL,
	"composed" text NOT NULL,
	"text" text,
	"writer" text
);
--> statement-breakpoint
ALTER TABLE "readings" ADD CONSTRAINT "readings_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "readings_user_id_reading_date_created_at_id_index" ON "readings" USING btree ("user_id","reading_date","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_daily_reading" ON "readings" USING btree ("user_id","reading_date") WHERE "readings"."spread" = 'daily';
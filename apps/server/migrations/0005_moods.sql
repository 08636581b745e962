CREATE TABLE "moods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"charged_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"mood" text NOT NULL,
	"mood_date" date NOT NULL,
	"sign_at_time" text NOT NULL,
	"notes" jsonb NOT NULL,
	"turn" integer,
	"composed" jsonb,
	"interpretation" text,
	"affirmation" text,
	"writer" text,
	"crystal" text,
	"crystal_meaning" text,
	"crystal_look" jsonb
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "consent_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "moods" ADD CONSTRAINT "moods_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "moods_user_id_mood_date_created_at_id_index" ON "moods" USING btree ("user_id","mood_date","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_mood_a_day" ON "moods" USING btree ("user_id","mood","mood_date");
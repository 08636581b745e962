CREATE TABLE "test_results" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"test_id" text NOT NULL,
	"test_title" text NOT NULL,
	"answers" jsonb NOT NULL,
	"outcome_key" text NOT NULL,
	"title" text NOT NULL,
	"motto" text,
	"text" text NOT NULL,
	"art" jsonb NOT NULL,
	"blend" jsonb NOT NULL,
	"taken_on" date NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "test_results" ADD CONSTRAINT "test_results_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "test_results_user_id_taken_on_taken_at_id_index" ON "test_results" USING btree ("user_id","taken_on","taken_at","id");
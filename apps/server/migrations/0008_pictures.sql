CREATE TABLE "restored_jobs" (
	"name" text NOT NULL,
	"data" jsonb NOT NULL,
	"priority" integer NOT NULL,
	"start_after" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dream_images" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"error_code" text,
	"revision" integer DEFAULT 0 NOT NULL,
	"charged_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dream_id" uuid NOT NULL,
	"style" text NOT NULL,
	"variant" integer NOT NULL,
	"maker" text,
	"storage_path" text
);
--> statement-breakpoint
ALTER TABLE "dream_images" ADD CONSTRAINT "dream_images_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dream_images" ADD CONSTRAINT "dream_images_dream_id_dreams_id_fk" FOREIGN KEY ("dream_id") REFERENCES "public"."dreams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dream_images_dream_id_index" ON "dream_images" USING btree ("dream_id");--> statement-breakpoint
CREATE INDEX "dream_images_user_id_created_at_id_index" ON "dream_images" USING btree ("user_id","created_at","id");
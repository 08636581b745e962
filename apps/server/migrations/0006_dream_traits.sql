CREATE TABLE "dream_traits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"dream_date" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"feeling" text,
	"tone" text,
	"symbols" text[] NOT NULL,
	"terms" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "favorite" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "outdated" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "kept_reading" jsonb;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "sent_digest" text;--> statement-breakpoint
ALTER TABLE "dreams" ADD COLUMN "has_traits" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "dream_traits" ADD CONSTRAINT "dream_traits_id_dreams_id_fk" FOREIGN KEY ("id") REFERENCES "public"."dreams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dream_traits" ADD CONSTRAINT "dream_traits_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dream_traits_user_id_dream_date_created_at_id_index" ON "dream_traits" USING btree ("user_id","dream_date","created_at","id");--> statement-breakpoint
CREATE INDEX "favorite_dreams" ON "dreams" USING btree ("user_id","dream_date","created_at","id") WHERE favorite;--> statement-breakpoint
CREATE INDEX "dreams_without_traits" ON "dreams" USING btree ("user_id") WHERE not has_traits;
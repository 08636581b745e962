CREATE TABLE "horoscopes" (
	"sign" text NOT NULL,
	"period" text NOT NULL,
	"period_start" date NOT NULL,
	"written" jsonb,
	CONSTRAINT "horoscopes_sign_period_period_start_pk" PRIMARY KEY("sign","period","period_start")
);
--> statement-breakpoint
CREATE TABLE "morning_pushes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"token" text NOT NULL,
	"status" text NOT NULL,
	"receipt_id" text
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"session_id" uuid NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
ALTER TABLE "morning_pushes" ADD CONSTRAINT "morning_pushes_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_tokens_session_id_index" ON "push_tokens" USING btree ("session_id");
ALTER TABLE "dreams" ALTER COLUMN "found" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "dreams" ALTER COLUMN "found" SET DEFAULT '[]'::json;--> statement-breakpoint
ALTER TABLE "dreams" ALTER COLUMN "symbols" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "dreams" ALTER COLUMN "symbols" SET DEFAULT '[]'::json;--> statement-breakpoint
ALTER TABLE "dreams" ALTER COLUMN "kept_reading" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "moods" ALTER COLUMN "notes" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "moods" ALTER COLUMN "composed" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "moods" ALTER COLUMN "crystal_look" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "readings" ALTER COLUMN "cards" SET DATA TYPE json;--> statement-breakpoint
-- A row that fits a page stays uncompressed, since every list reads it whole.
ALTER TABLE "dreams" SET (toast_tuple_target = 8160);--> statement-breakpoint
ALTER TABLE "readings" SET (toast_tuple_target = 8160);

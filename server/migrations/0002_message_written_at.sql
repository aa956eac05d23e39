ALTER TABLE "messages" ADD COLUMN "written_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "messages" SET "written_at" = "sent_at";--> statement-breakpoint
ALTER TABLE "messages" ALTER COLUMN "written_at" SET NOT NULL;

ALTER TYPE "public"."repair_outcome" ADD VALUE 'could_not_reach';--> statement-breakpoint
ALTER TYPE "public"."photo_purpose" ADD VALUE 'work';--> statement-breakpoint
ALTER TABLE "change_requests" DROP CONSTRAINT "change_requests_addition_check";--> statement-breakpoint
ALTER TABLE "change_requests" ADD COLUMN "add_callout_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_requests" ADD COLUMN "parts_lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "change_requests" ADD COLUMN "old_callout_cents" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_requests" ADD COLUMN "photo_keys" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "parts_lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "paused_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "return_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "pause_note" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "pause_tracking_number" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "visit_count" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "logbook_photo_key" uuid;--> statement-breakpoint
CREATE INDEX "change_requests_photo_keys_index" ON "change_requests" USING gin ("photo_keys") WHERE "change_requests"."photo_keys" <> '{}';--> statement-breakpoint
CREATE INDEX "jobs_return_index" ON "jobs" USING btree ("return_at") WHERE "jobs"."status" = 'working' and "jobs"."return_at" is not null;--> statement-breakpoint
CREATE INDEX "jobs_logbook_photo_index" ON "jobs" USING btree ("logbook_photo_key") WHERE "jobs"."logbook_photo_key" is not null;--> statement-breakpoint
-- A value from ADD VALUE cannot be used before the commit, so the type is replaced.
DROP INDEX "change_requests_pending_key";--> statement-breakpoint
ALTER TABLE "change_requests" ALTER COLUMN "status" SET DATA TYPE text;--> statement-breakpoint
DROP TYPE "public"."change_request_status";--> statement-breakpoint
CREATE TYPE "public"."change_request_status" AS ENUM('pending', 'approved', 'declined', 'withdrawn', 'lapsed');--> statement-breakpoint
ALTER TABLE "change_requests" ALTER COLUMN "status" SET DATA TYPE "public"."change_request_status" USING "status"::"public"."change_request_status";--> statement-breakpoint
CREATE UNIQUE INDEX "change_requests_pending_key" ON "change_requests" USING btree ("job_id") WHERE "change_requests"."status" = 'pending';--> statement-breakpoint
-- A request that a cancellation declined has an event with no actor.
UPDATE job_events SET payload = payload || '{"type": "change_lapsed"}'
WHERE payload ->> 'type' = 'change_declined' AND actor_id IS NULL;--> statement-breakpoint
UPDATE change_requests SET status = 'lapsed'
WHERE id IN (SELECT (payload ->> 'changeRequestId')::uuid FROM job_events WHERE payload ->> 'type' = 'change_lapsed');--> statement-breakpoint
UPDATE change_requests SET old_callout_cents = jobs.callout_cents
FROM jobs WHERE jobs.id = change_requests.job_id;--> statement-breakpoint
UPDATE jobs SET parts_lines = (
	SELECT jsonb_agg(line || '{"partNumber": null}' ORDER BY line_number)
	FROM jsonb_array_elements(quotes.parts_lines) WITH ORDINALITY AS lines (line, line_number)
)
FROM quotes WHERE quotes.id = jobs.accepted_quote_id AND quotes.parts_lines <> '[]';

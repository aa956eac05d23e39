DROP INDEX "jobs_operator_active_index";--> statement-breakpoint
DROP INDEX "jobs_mechanic_active_index";--> statement-breakpoint
ALTER TABLE "aircraft" ADD COLUMN "is_type_edited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "status_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "terms_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "alerted_budget_cents" integer;--> statement-breakpoint
CREATE INDEX "jobs_operator_active_index" ON "jobs" USING btree ("operator_id","created_at","id") WHERE "jobs"."status" in ('posted', 'matched', 'en_route', 'working', 'done');--> statement-breakpoint
CREATE INDEX "jobs_mechanic_active_index" ON "jobs" USING btree ("mechanic_id","created_at","id") WHERE "jobs"."mechanic_id" is not null and "jobs"."status" in ('posted', 'matched', 'en_route', 'working', 'done');--> statement-breakpoint
-- Which version last changed an existing job's status or terms is unknown, so the latest is assumed.
UPDATE "jobs" SET "status_version" = "version", "terms_version" = "version", "alerted_budget_cents" = "budget_cents";--> statement-breakpoint
-- A type that did not come from the aircraft's latest job was set on the aircraft itself.
UPDATE "aircraft" SET "is_type_edited" = true
WHERE "aircraft_type" IS DISTINCT FROM (
	SELECT jobs.aircraft_type FROM jobs
	WHERE jobs.operator_id = aircraft.operator_id AND jobs.tail_number = aircraft.tail_number AND jobs.aircraft_type IS NOT NULL
	ORDER BY jobs.created_at DESC LIMIT 1
);

ALTER TYPE "public"."qualification" ADD VALUE 'liability_insurance';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'qualification_document' BEFORE 'new_application';--> statement-breakpoint
ALTER TABLE "aircraft" ADD COLUMN "required_qualifications" "qualification"[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "aircraft" ADD COLUMN "are_requirements_edited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "pending_documents" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "approved_documents" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "are_documents_requested" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "documents_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "certificated_year" integer;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "aircraft_types" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "engine_types" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "mechanic_profiles_documents_due_index" ON "mechanic_profiles" USING btree ("documents_due_at") WHERE "mechanic_profiles"."documents_due_at" is not null;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" drop column "is_awaiting_review";--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD COLUMN "is_awaiting_review" boolean GENERATED ALWAYS AS (status = 'pending' or (status = 'approved' and (not approved_qualifications @> declared_qualifications or pending_documents <> '[]'))) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "mechanic_profiles_review_queue_index" ON "mechanic_profiles" USING btree ("applied_at","user_id") WHERE "mechanic_profiles"."is_awaiting_review";--> statement-breakpoint
-- Earlier approvals stay valid. The periodic task asks their holders for the documents.
UPDATE mechanic_profiles SET documents_due_at = applied_at WHERE approved_qualifications <> '{}';--> statement-breakpoint
UPDATE aircraft SET required_qualifications = latest_job.required_qualifications
FROM (
  SELECT DISTINCT ON (operator_id, aircraft_key) operator_id, aircraft_key, required_qualifications
  FROM jobs
  ORDER BY operator_id, aircraft_key, created_at DESC
) latest_job
WHERE latest_job.operator_id = aircraft.operator_id AND latest_job.aircraft_key = aircraft.aircraft_key;

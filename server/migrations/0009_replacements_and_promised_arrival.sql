ALTER TYPE "public"."notification_type" ADD VALUE 'mechanic_reinstated';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'job_replaced';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'arrival_changed';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'arrival_overdue';--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "first_eta_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "arrival_prompted_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "previous_job_id" uuid;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "next_job_id" uuid;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "former_mechanic_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_previous_job_id_jobs_id_fk" FOREIGN KEY ("previous_job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_next_job_id_jobs_id_fk" FOREIGN KEY ("next_job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_previous_job_key" ON "jobs" USING btree ("previous_job_id") WHERE "jobs"."previous_job_id" is not null;--> statement-breakpoint
UPDATE "jobs" SET "first_eta_at" = "eta_at" WHERE "eta_at" IS NOT NULL;

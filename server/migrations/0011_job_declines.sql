CREATE TYPE "public"."decline_reason" AS ENUM('budget_too_low', 'too_far', 'busy', 'aircraft_type', 'other');--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'quote_withdrawn' BEFORE 'job_matched';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'job_edited' BEFORE 'job_matched';--> statement-breakpoint
CREATE TABLE "job_declines" (
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"reason" "decline_reason" NOT NULL,
	CONSTRAINT "job_declines_job_id_mechanic_id_pk" PRIMARY KEY("job_id","mechanic_id")
);
--> statement-breakpoint
ALTER TABLE "job_declines" ADD CONSTRAINT "job_declines_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_declines" ADD CONSTRAINT "job_declines_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "job_declines_mechanic_index" ON "job_declines" USING btree ("mechanic_id");--> statement-breakpoint
CREATE INDEX "jobs_operator_paid_index" ON "jobs" USING btree ("operator_id") WHERE "jobs"."status" = 'paid';
CREATE EXTENSION IF NOT EXISTS cube;--> statement-breakpoint
CREATE TYPE "public"."blocking_party" AS ENUM('operator', 'mechanic');--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'invite_mechanic';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'suspend_operator';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'reinstate_operator';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'remove_review';--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'keep_review';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'job_attention';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'account_status';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'review_decision';--> statement-breakpoint
CREATE TABLE "job_invitations" (
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	CONSTRAINT "job_invitations_job_id_mechanic_id_pk" PRIMARY KEY("job_id","mechanic_id")
);
--> statement-breakpoint
CREATE TABLE "attention_notices" (
	"job_id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "attention_notices_job_id_reason_pk" PRIMARY KEY("job_id","reason")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"operator_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"blocked_by" "blocking_party" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_operator_id_mechanic_id_blocked_by_pk" PRIMARY KEY("operator_id","mechanic_id","blocked_by")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"job_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "review_reports_job_id_reporter_id_pk" PRIMARY KEY("job_id","reporter_id")
);
--> statement-breakpoint
ALTER TABLE "operator_accounts" ADD COLUMN "suspend_reason" text;--> statement-breakpoint
ALTER TABLE "audit_events" ADD COLUMN "operator_id" uuid;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "is_completed_by_dispatch" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "removed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "job_invitations" ADD CONSTRAINT "job_invitations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_invitations" ADD CONSTRAINT "job_invitations_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attention_notices" ADD CONSTRAINT "attention_notices_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_job_id_reviews_job_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."reviews"("job_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "job_invitations_mechanic_index" ON "job_invitations" USING btree ("mechanic_id");--> statement-breakpoint
CREATE INDEX "blocks_mechanic_index" ON "blocks" USING btree ("mechanic_id");--> statement-breakpoint
CREATE INDEX "review_reports_reporter_index" ON "review_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "review_reports_open_index" ON "review_reports" USING btree ("job_id") WHERE "review_reports"."resolved_at" is null;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "operator_accounts_created_index" ON "operator_accounts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "operator_accounts_suspended_index" ON "operator_accounts" USING btree ("created_at","id") WHERE "operator_accounts"."suspend_reason" is not null;--> statement-breakpoint
CREATE INDEX "operator_accounts_search_index" ON "operator_accounts" USING gin (to_tsvector('unaccented', regexp_replace(regexp_replace(regexp_replace(normalize(coalesce("company_name", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[''\u2018\u2019\u02bb\u02bc]', '', 'g') || ' ' || regexp_replace(normalize(coalesce("company_name", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "audit_events_operator_index" ON "audit_events" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "mechanic_profiles_base_index" ON "mechanic_profiles" USING gist (cube(array[cosd("base_lat") * cosd("base_lng"), cosd("base_lat") * sind("base_lng"), sind("base_lat")])) WHERE "mechanic_profiles"."status" = 'approved';--> statement-breakpoint
CREATE INDEX "users_operator_search_index" ON "users" USING gin (to_tsvector('unaccented', regexp_replace(regexp_replace(regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("email", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[''\u2018\u2019\u02bb\u02bc]', '', 'g') || ' ' || regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("email", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g'))) WHERE "users"."role" = 'operator';--> statement-breakpoint
UPDATE "jobs" SET "is_completed_by_dispatch" = true WHERE "id" IN (SELECT "job_id" FROM "audit_events" WHERE "action" = 'complete_job');

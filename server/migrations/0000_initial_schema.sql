CREATE TYPE "public"."audit_action" AS ENUM('approve_mechanic', 'reject_mechanic', 'suspend_mechanic', 'reinstate_mechanic', 'approve_qualifications', 'reject_qualifications', 'view_id_image', 'alert_again', 'complete_job', 'close_job', 'refund', 'resolve_incident_report');--> statement-breakpoint
CREATE TYPE "public"."change_request_status" AS ENUM('pending', 'approved', 'declined');--> statement-breakpoint
CREATE TYPE "public"."hiring_mode" AS ENUM('budget', 'open');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('posted', 'matched', 'en_route', 'working', 'done', 'paid', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."repair_outcome" AS ENUM('repaired', 'needs_parts', 'diagnosis_only');--> statement-breakpoint
CREATE TYPE "public"."urgency" AS ENUM('aog_now', 'today', 'scheduled');--> statement-breakpoint
CREATE TYPE "public"."mechanic_level" AS ENUM('certified', 'top_rated', 'elite');--> statement-breakpoint
CREATE TYPE "public"."mechanic_status" AS ENUM('pending', 'approved', 'rejected', 'suspended');--> statement-breakpoint
CREATE TYPE "public"."qualification" AS ENUM('drug_testing_program', 'inspection_authorization');--> statement-breakpoint
CREATE TYPE "public"."notification_type" AS ENUM('job_alert', 'first_quote', 'new_quote', 'quote_lost', 'job_matched', 'job_status', 'job_cancelled', 'job_expired', 'change_request', 'change_decision', 'review', 'message', 'payment_reminder', 'payment_failed', 'job_paid', 'refund', 'payout', 'level_change', 'verification_result', 'new_application', 'incident_report', 'incident_resolved');--> statement-breakpoint
CREATE TYPE "public"."payment_failure_reason" AS ENUM('declined', 'voided');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'captured', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('pending', 'refunded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."payout_status" AS ENUM('scheduled', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."photo_purpose" AS ENUM('job', 'message', 'identity', 'profile');--> statement-breakpoint
CREATE TYPE "public"."quote_status" AS ENUM('offered', 'hired', 'withdrawn', 'lost');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('operator', 'mechanic', 'dispatcher');--> statement-breakpoint
CREATE TABLE "aircraft" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"tail_number" text NOT NULL,
	"aircraft_type" text,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airports" (
	"icao" text PRIMARY KEY NOT NULL,
	"former_icao" text,
	"display_code" text NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	CONSTRAINT "airports_former_icao_key" UNIQUE("former_icao")
);
--> statement-breakpoint
CREATE TABLE "job_viewers" (
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	CONSTRAINT "job_viewers_job_id_mechanic_id_pk" PRIMARY KEY("job_id","mechanic_id")
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"dispatcher_id" uuid NOT NULL,
	"action" "audit_action" NOT NULL,
	"job_id" uuid,
	"mechanic_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_key" UNIQUE("token_hash"),
	CONSTRAINT "sessions_push_token_key" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" "change_request_status" NOT NULL,
	"add_hours_tenths" integer NOT NULL,
	"add_parts_cents" integer NOT NULL,
	"old_hours_tenths" integer NOT NULL,
	"old_parts_cents" integer NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "change_requests_addition_check" CHECK ("change_requests"."add_hours_tenths" > 0 or "change_requests"."add_parts_cents" > 0)
);
--> statement-breakpoint
CREATE TABLE "incident_reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"description" text,
	"resolution_note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"operator_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" "job_status" DEFAULT 'posted' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"tail_number" text NOT NULL,
	"aircraft_type" text,
	"airport_icao" text NOT NULL,
	"airport_code" text NOT NULL,
	"airport_lat" double precision NOT NULL,
	"airport_lng" double precision NOT NULL,
	"problem" text NOT NULL,
	"photo_keys" uuid[] NOT NULL,
	"urgency" "urgency" NOT NULL,
	"due_at" timestamp (3) with time zone,
	"required_qualifications" "qualification"[] NOT NULL,
	"access_note" text,
	"contact_phone" text,
	"alert_round" integer DEFAULT 1 NOT NULL,
	"alerted_mechanic_count" integer,
	"mechanic_id" uuid,
	"mechanic_legal_name" text,
	"mechanic_cert_number" text,
	"accepted_quote_id" uuid,
	"eta_at" timestamp (3) with time zone,
	"mode" "hiring_mode" NOT NULL,
	"budget_cents" integer,
	"rate_cents" integer,
	"hours_tenths" integer DEFAULT 0 NOT NULL,
	"callout_cents" integer DEFAULT 0 NOT NULL,
	"parts_cents" integer DEFAULT 0 NOT NULL,
	"fee_percent" smallint,
	"discount_percent" smallint,
	"work_summary" text,
	"repair_outcome" "repair_outcome",
	"cancelled_by" "user_role",
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"matched_at" timestamp (3) with time zone,
	"en_route_at" timestamp (3) with time zone,
	"working_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone,
	"payment_reminded_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	CONSTRAINT "jobs_budget_check" CHECK (("jobs"."mode" = 'budget') = ("jobs"."budget_cents" is not null)),
	CONSTRAINT "jobs_mechanic_check" CHECK ("jobs"."status" = 'cancelled' or ("jobs"."status" in ('posted', 'expired')) = ("jobs"."mechanic_id" is null)),
	CONSTRAINT "jobs_work_summary_check" CHECK ("jobs"."status" not in ('done', 'paid') or "jobs"."work_summary" is not null)
);
--> statement-breakpoint
CREATE TABLE "job_locations" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"recorded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "mechanic_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" "mechanic_status" NOT NULL,
	"legal_name" text NOT NULL,
	"cert_number" text NOT NULL,
	"id_doc_key" uuid NOT NULL,
	"selfie_key" uuid NOT NULL,
	"profile_photo_key" uuid,
	"reject_reason" text,
	"suspend_reason" text,
	"suspended_at" timestamp (3) with time zone,
	"declared_qualifications" "qualification"[] DEFAULT '{}' NOT NULL,
	"approved_qualifications" "qualification"[] DEFAULT '{}' NOT NULL,
	"base_airport" text NOT NULL,
	"base_lat" double precision NOT NULL,
	"base_lng" double precision NOT NULL,
	"radius_nm" integer NOT NULL,
	"on_duty" boolean DEFAULT false NOT NULL,
	"level" "mechanic_level" DEFAULT 'certified' NOT NULL,
	"completed_jobs" integer DEFAULT 0 NOT NULL,
	"rating_avg" numeric(3, 2),
	"rating_count" integer DEFAULT 0 NOT NULL,
	"payout_account_id" text,
	"payout_account_last4" text,
	"applied_at" timestamp (3) with time zone NOT NULL,
	"application_version" integer DEFAULT 1 NOT NULL,
	"is_awaiting_review" boolean GENERATED ALWAYS AS (status = 'pending' or (status = 'approved' and not approved_qualifications @> declared_qualifications)) STORED NOT NULL,
	CONSTRAINT "mechanic_profiles_duty_check" CHECK (not "mechanic_profiles"."on_duty" or "mechanic_profiles"."status" = 'approved')
);
--> statement-breakpoint
CREATE TABLE "retained_certificates" (
	"cert_number" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conversations" (
	"job_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sequence" integer NOT NULL,
	"last_read_sequence" integer NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_job_id_user_id_pk" PRIMARY KEY("job_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"sequence" integer NOT NULL,
	"text" text,
	"photo_key" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_content_check" CHECK ("messages"."text" is not null or "messages"."photo_key" is not null)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"type" "notification_type" NOT NULL,
	"job_id" uuid,
	"source_user_id" uuid,
	"alert_round" integer,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"is_email_deferred" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" "payment_status" NOT NULL,
	"labour_cents" integer NOT NULL,
	"callout_cents" integer NOT NULL,
	"parts_cents" integer NOT NULL,
	"discount_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"platform_fee_cents" integer NOT NULL,
	"mechanic_net_cents" integer NOT NULL,
	"card_brand" text NOT NULL,
	"card_last4" text NOT NULL,
	"processor_order_id" text,
	"failure_reason" "payment_failure_reason",
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "payments_payout_check" CHECK ("payments"."payout_id" is null or "payments"."status" in ('captured', 'refunded')),
	CONSTRAINT "payments_total_check" CHECK ("payments"."total_cents" = "payments"."mechanic_net_cents" + "payments"."platform_fee_cents" - "payments"."discount_cents")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"dispatcher_id" uuid NOT NULL,
	"status" "refund_status" NOT NULL,
	"processor_order_id" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"status" "payout_status" NOT NULL,
	"amount_cents" bigint NOT NULL,
	"scheduled_for" timestamp (3) with time zone NOT NULL,
	"sending_started_at" timestamp (3) with time zone,
	"processor_order_id" text,
	CONSTRAINT "payouts_amount_check" CHECK ("payouts"."amount_cents" > 0),
	CONSTRAINT "payouts_sending_check" CHECK ("payouts"."status" = 'scheduled' or "payouts"."sending_started_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"purpose" "photo_purpose",
	"bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"status" "quote_status" NOT NULL,
	"eta_at" timestamp (3) with time zone NOT NULL,
	"hours_tenths" integer NOT NULL,
	"rate_cents" integer NOT NULL,
	"callout_cents" integer NOT NULL,
	"parts_lines" jsonb NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"text" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reviews_stars_check" CHECK ("reviews"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"role" "user_role",
	"display_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"first_job_paid" boolean DEFAULT false NOT NULL,
	"notify_job_updates" boolean DEFAULT true NOT NULL,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_money" boolean DEFAULT true NOT NULL,
	"notify_by_email" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "weather_observations" (
	"airport_icao" text PRIMARY KEY NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	"summary" text NOT NULL,
	"metar" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "aircraft" ADD CONSTRAINT "aircraft_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_viewers" ADD CONSTRAINT "job_viewers_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_viewers" ADD CONSTRAINT "job_viewers_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_dispatcher_id_users_id_fk" FOREIGN KEY ("dispatcher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_requests" ADD CONSTRAINT "change_requests_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_reports" ADD CONSTRAINT "incident_reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_reports" ADD CONSTRAINT "incident_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_airport_icao_airports_icao_fk" FOREIGN KEY ("airport_icao") REFERENCES "public"."airports"("icao") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_locations" ADD CONSTRAINT "job_locations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD CONSTRAINT "mechanic_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mechanic_profiles" ADD CONSTRAINT "mechanic_profiles_base_airport_airports_icao_fk" FOREIGN KEY ("base_airport") REFERENCES "public"."airports"("icao") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_source_user_id_users_id_fk" FOREIGN KEY ("source_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_dispatcher_id_users_id_fk" FOREIGN KEY ("dispatcher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quotes" ADD CONSTRAINT "quotes_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "weather_observations" ADD CONSTRAINT "weather_observations_airport_icao_airports_icao_fk" FOREIGN KEY ("airport_icao") REFERENCES "public"."airports"("icao") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "aircraft_tail_number_key" ON "aircraft" USING btree ("operator_id","tail_number");--> statement-breakpoint
CREATE INDEX "aircraft_last_used_index" ON "aircraft" USING btree ("operator_id","last_used_at","id");--> statement-breakpoint
CREATE INDEX "job_viewers_mechanic_index" ON "job_viewers" USING btree ("mechanic_id");--> statement-breakpoint
CREATE INDEX "audit_events_created_index" ON "audit_events" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_job_index" ON "audit_events" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "audit_events_mechanic_index" ON "audit_events" USING btree ("mechanic_id","action");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "change_requests_client_id_key" ON "change_requests" USING btree ("job_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "change_requests_pending_key" ON "change_requests" USING btree ("job_id") WHERE "change_requests"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "incident_reports_client_id_key" ON "incident_reports" USING btree ("job_id","reporter_id","client_id");--> statement-breakpoint
CREATE INDEX "incident_reports_reporter_index" ON "incident_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE UNIQUE INDEX "incident_reports_unresolved_key" ON "incident_reports" USING btree ("job_id","reporter_id") WHERE "incident_reports"."resolved_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_client_id_key" ON "jobs" USING btree ("operator_id","client_id");--> statement-breakpoint
CREATE INDEX "jobs_operator_index" ON "jobs" USING btree ("operator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_operator_active_index" ON "jobs" USING btree ("operator_id","created_at","id") WHERE "jobs"."status" <= 'done';--> statement-breakpoint
CREATE INDEX "jobs_mechanic_index" ON "jobs" USING btree ("mechanic_id","created_at","id") WHERE "jobs"."mechanic_id" is not null;--> statement-breakpoint
CREATE INDEX "jobs_mechanic_active_index" ON "jobs" USING btree ("mechanic_id","created_at","id") WHERE "jobs"."mechanic_id" is not null and "jobs"."status" <= 'done';--> statement-breakpoint
CREATE INDEX "jobs_tail_number_index" ON "jobs" USING btree ("tail_number","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_in_progress_index" ON "jobs" USING btree ("created_at","id","tail_number") WHERE "jobs"."status" in ('matched', 'en_route', 'working', 'done');--> statement-breakpoint
CREATE INDEX "jobs_arrival_index" ON "jobs" USING btree ("eta_at") WHERE "jobs"."status" in ('matched', 'en_route') and "jobs"."eta_at" is not null;--> statement-breakpoint
CREATE INDEX "jobs_posted_aog_index" ON "jobs" USING btree ("alerted_mechanic_count","created_at","expires_at","id") WHERE "jobs"."status" = 'posted' and "jobs"."urgency" = 'aog_now';--> statement-breakpoint
CREATE INDEX "jobs_posted_index" ON "jobs" USING btree ("created_at","id","airport_lat","expires_at","tail_number") WHERE "jobs"."status" = 'posted';--> statement-breakpoint
CREATE INDEX "jobs_unpaid_index" ON "jobs" USING btree ("done_at") WHERE "jobs"."status" = 'done';--> statement-breakpoint
CREATE INDEX "jobs_photo_keys_index" ON "jobs" USING gin ("photo_keys") WHERE "jobs"."photo_keys" <> '{}';--> statement-breakpoint
CREATE INDEX "mechanic_profiles_applied_index" ON "mechanic_profiles" USING btree ("applied_at","user_id");--> statement-breakpoint
CREATE INDEX "mechanic_profiles_status_index" ON "mechanic_profiles" USING btree ("status","applied_at","user_id");--> statement-breakpoint
CREATE INDEX "mechanic_profiles_review_queue_index" ON "mechanic_profiles" USING btree ("applied_at","user_id") WHERE "mechanic_profiles"."is_awaiting_review";--> statement-breakpoint
CREATE INDEX "mechanic_profiles_cert_number_index" ON "mechanic_profiles" USING btree ("cert_number");--> statement-breakpoint
CREATE INDEX "mechanic_profiles_search_index" ON "mechanic_profiles" USING gin (to_tsvector('simple', regexp_replace(regexp_replace(normalize(coalesce("legal_name", '') || ' ' || coalesce("cert_number", '') || ' ' || coalesce("base_airport", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "mechanic_profiles_coverage_index" ON "mechanic_profiles" USING gist (circle(point(3440.065 * cosd("base_lat") * cosd("base_lng"), 3440.065 * cosd("base_lat") * sind("base_lng")), "radius_nm")) WHERE "mechanic_profiles"."on_duty";--> statement-breakpoint
CREATE INDEX "conversations_inbox_index" ON "conversations" USING btree ("user_id","last_message_at","job_id");--> statement-breakpoint
CREATE INDEX "conversations_unread_index" ON "conversations" USING btree ("user_id") WHERE "conversations"."last_read_sequence" < "conversations"."last_sequence";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_key" ON "messages" USING btree ("job_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_client_id_key" ON "messages" USING btree ("sender_id","job_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_photo_index" ON "messages" USING btree ("photo_key") WHERE "messages"."photo_key" is not null;--> statement-breakpoint
CREATE INDEX "notifications_inbox_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_message_key" ON "notifications" USING btree ("job_id","user_id") WHERE "notifications"."type" = 'message';--> statement-breakpoint
CREATE INDEX "notifications_source_user_index" ON "notifications" USING btree ("source_user_id") WHERE "notifications"."source_user_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_alert_key" ON "notifications" USING btree ("job_id","user_id","alert_round") WHERE "notifications"."type" = 'job_alert';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_client_id_key" ON "payments" USING btree ("job_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_job_key" ON "payments" USING btree ("job_id") WHERE "payments"."status" <> 'failed';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_pending_key" ON "payments" USING btree ("operator_id") WHERE "payments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "payments_mechanic_index" ON "payments" USING btree ("mechanic_id","captured_at");--> statement-breakpoint
CREATE INDEX "payments_held_index" ON "payments" USING btree ("mechanic_id","captured_at") WHERE "payments"."status" = 'captured' and "payments"."payout_id" is null;--> statement-breakpoint
CREATE INDEX "payments_payout_index" ON "payments" USING btree ("payout_id") WHERE "payments"."payout_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_payment_key" ON "refunds" USING btree ("payment_id") WHERE "refunds"."status" <> 'failed';--> statement-breakpoint
CREATE INDEX "refunds_pending_index" ON "refunds" USING btree ("created_at") WHERE "refunds"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_open_key" ON "payouts" USING btree ("scheduled_for","mechanic_id") WHERE "payouts"."sending_started_at" is null;--> statement-breakpoint
CREATE INDEX "payouts_mechanic_index" ON "payouts" USING btree ("mechanic_id","scheduled_for","id");--> statement-breakpoint
CREATE INDEX "payouts_unsent_index" ON "payouts" USING btree ("mechanic_id","scheduled_for") WHERE "payouts"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "payouts_sending_index" ON "payouts" USING btree ("sending_started_at") WHERE "payouts"."status" = 'scheduled' and "payouts"."sending_started_at" is not null;--> statement-breakpoint
CREATE INDEX "photos_uploader_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "photos_unattached_index" ON "photos" USING btree ("created_at") WHERE "photos"."purpose" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_client_id_key" ON "quotes" USING btree ("job_id","mechanic_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_offered_key" ON "quotes" USING btree ("job_id","mechanic_id") WHERE "quotes"."status" = 'offered';--> statement-breakpoint
CREATE UNIQUE INDEX "quotes_hired_key" ON "quotes" USING btree ("job_id") WHERE "quotes"."status" = 'hired';--> statement-breakpoint
CREATE INDEX "quotes_arrival_index" ON "quotes" USING btree ("job_id","eta_at","id") WHERE "quotes"."status" <> 'withdrawn';--> statement-breakpoint
CREATE INDEX "quotes_mechanic_offered_index" ON "quotes" USING btree ("mechanic_id","created_at","id") WHERE "quotes"."status" = 'offered';--> statement-breakpoint
CREATE INDEX "quotes_mechanic_index" ON "quotes" USING btree ("mechanic_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_mechanic_index" ON "reviews" USING btree ("mechanic_id","created_at","job_id");--> statement-breakpoint
CREATE INDEX "reviews_operator_index" ON "reviews" USING btree ("operator_id");--> statement-breakpoint
CREATE INDEX "users_dispatcher_index" ON "users" USING btree ("id") WHERE "users"."role" = 'dispatcher';--> statement-breakpoint
CREATE INDEX "users_mechanic_search_index" ON "users" USING gin (to_tsvector('simple', regexp_replace(regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("email", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g'))) WHERE "users"."role" = 'mechanic';
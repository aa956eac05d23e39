CREATE TYPE "public"."team_role" AS ENUM('manager', 'crew', 'billing');--> statement-breakpoint
CREATE TABLE "account_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"team_role" "team_role" NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_name" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "job_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"actor_id" uuid,
	"payload" jsonb NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "aircraft" DROP CONSTRAINT "aircraft_operator_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "jobs" DROP CONSTRAINT "jobs_operator_id_users_id_fk";
--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_operator_id_users_id_fk";
--> statement-breakpoint
INSERT INTO "operator_accounts" ("id", "created_at")
SELECT "id", "created_at" FROM "users" WHERE "role" = 'operator';--> statement-breakpoint
INSERT INTO "account_members" ("user_id", "account_id", "team_role", "joined_at")
SELECT "id", "id", 'manager', "created_at" FROM "operator_accounts";--> statement-breakpoint
ALTER TABLE "account_members" ADD CONSTRAINT "account_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_members" ADD CONSTRAINT "account_members_account_id_operator_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_members_account_index" ON "account_members" USING btree ("account_id","joined_at","user_id");--> statement-breakpoint
CREATE INDEX "job_events_job_index" ON "job_events" USING btree ("job_id","occurred_at","id");--> statement-breakpoint
ALTER TABLE "aircraft" ADD CONSTRAINT "aircraft_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- A dispatcher's command stored its audit row with the same timestamp as the row that it changed.
-- "step" orders the events that have the same timestamp.
INSERT INTO "job_events" ("job_id", "actor_id", "payload", "occurred_at")
SELECT job_id, actor_id, jsonb_strip_nulls(payload), occurred_at
FROM (
	SELECT jobs.id AS job_id, steps.*
	FROM jobs
	LEFT JOIN audit_events AS completion ON completion.job_id = jobs.id AND completion.action = 'complete_job'
	LEFT JOIN audit_events AS closure ON closure.job_id = jobs.id AND closure.action = 'close_job'
	CROSS JOIN LATERAL (VALUES
		(1, jobs.operator_id, jsonb_build_object('type', 'posted'), jobs.created_at),
		(2, CASE WHEN jobs.accepted_quote_id IS NULL THEN jobs.mechanic_id ELSE jobs.operator_id END, jsonb_build_object('type', 'matched'), jobs.matched_at),
		(3, jobs.mechanic_id, jsonb_build_object('type', 'en_route'), jobs.en_route_at),
		(4, jobs.mechanic_id, jsonb_build_object('type', 'working'), jobs.working_at),
		(5, coalesce(completion.dispatcher_id, jobs.mechanic_id), jsonb_build_object('type', 'done', 'dispatcherReason', completion.reason), jobs.done_at),
		(8, CASE jobs.cancelled_by WHEN 'operator' THEN jobs.operator_id WHEN 'mechanic' THEN jobs.mechanic_id ELSE closure.dispatcher_id END, jsonb_build_object('type', 'cancelled'), jobs.cancelled_at),
		(8, NULL, jsonb_build_object('type', 'expired'), CASE WHEN jobs.status = 'expired' THEN jobs.expires_at END)
	) AS steps (step, actor_id, payload, occurred_at)

	UNION ALL
	SELECT job_id, 2, dispatcher_id, jsonb_build_object('type', 'alerted_again'), created_at
	FROM audit_events WHERE action = 'alert_again'

	UNION ALL
	SELECT jobs.id, steps.*
	FROM change_requests AS requests
	JOIN jobs ON jobs.id = requests.job_id
	CROSS JOIN LATERAL (VALUES
		(6, jobs.mechanic_id, jsonb_build_object('type', 'change_requested', 'changeRequestId', requests.id), requests.created_at),
		-- A cancellation declined the pending request, with no decision by the operator.
		(7, CASE WHEN requests.decided_at IS DISTINCT FROM jobs.cancelled_at THEN jobs.operator_id END, jsonb_build_object('type', 'change_' || requests.status, 'changeRequestId', requests.id), requests.decided_at)
	) AS steps

	UNION ALL
	SELECT payments.job_id, steps.*
	FROM payments
	CROSS JOIN LATERAL (VALUES
		(9, payments.operator_id, jsonb_build_object('type', 'payment_started', 'paymentId', payments.id), payments.created_at),
		(10, NULL, jsonb_build_object('type', 'payment_failed', 'paymentId', payments.id), CASE WHEN payments.status = 'failed' THEN payments.created_at END),
		(10, NULL, jsonb_build_object('type', 'paid', 'paymentId', payments.id), payments.captured_at)
	) AS steps

	UNION ALL
	SELECT payments.job_id, steps.*
	FROM refunds
	JOIN payments ON payments.id = refunds.payment_id
	CROSS JOIN LATERAL (VALUES
		(11, refunds.dispatcher_id, jsonb_build_object('type', 'refund_requested', 'refundId', refunds.id, 'dispatcherReason', (
			SELECT min(reason) FROM audit_events
			WHERE job_id = payments.job_id AND action = 'refund' AND created_at = refunds.created_at
		)), refunds.created_at),
		(12, NULL, jsonb_build_object('type', CASE refunds.status WHEN 'failed' THEN 'refund_failed' ELSE 'refunded' END, 'refundId', refunds.id), CASE WHEN refunds.status <> 'pending' THEN refunds.created_at END)
	) AS steps

	UNION ALL
	SELECT reports.job_id, steps.*
	FROM incident_reports AS reports
	CROSS JOIN LATERAL (VALUES
		(13, reports.reporter_id, jsonb_build_object('type', 'incident_reported', 'incidentReportId', reports.id), reports.created_at),
		(14, (
			SELECT dispatcher_id FROM audit_events
			WHERE job_id = reports.job_id AND action = 'resolve_incident_report' AND created_at = reports.resolved_at
			LIMIT 1
		), jsonb_build_object('type', 'incident_resolved', 'incidentReportId', reports.id), reports.resolved_at)
	) AS steps
) AS events
WHERE occurred_at IS NOT NULL
ORDER BY occurred_at, step;

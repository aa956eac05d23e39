CREATE TYPE "public"."payout_failure_reason" AS ENUM('declined', 'voided');--> statement-breakpoint
CREATE TABLE "earning_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"payment_id" uuid NOT NULL,
	"refund_id" uuid,
	"amount_cents" integer NOT NULL,
	"payout_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earning_entries_sign_check" CHECK (("earning_entries"."refund_id" is not null) = ("earning_entries"."amount_cents" < 0))
);
--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_payout_check";--> statement-breakpoint
ALTER TABLE "payments" DROP CONSTRAINT "payments_payout_id_payouts_id_fk";
--> statement-breakpoint
DROP INDEX "payments_held_index";--> statement-breakpoint
DROP INDEX "payments_payout_index";--> statement-breakpoint
DROP INDEX "refunds_payment_key";--> statement-breakpoint
DROP INDEX "refunds_pending_index";--> statement-breakpoint
DROP INDEX "payouts_mechanic_index";--> statement-breakpoint
DROP INDEX "payouts_unsent_index";--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "scheduled_for" SET DATA TYPE date USING ("scheduled_for" AT TIME ZONE 'UTC')::date;--> statement-breakpoint
ALTER TABLE "audit_events" ADD COLUMN "refund_id" uuid;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "client_id" text;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "request_hash" text;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "amount_cents" integer;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "mechanic_share_cents" integer;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "failure_reason" "payout_failure_reason";--> statement-breakpoint
ALTER TABLE "payouts" ADD COLUMN "failure_resolved_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD CONSTRAINT "earning_entries_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD CONSTRAINT "earning_entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD CONSTRAINT "earning_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD CONSTRAINT "earning_entries_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD CONSTRAINT "earning_entries_payout_id_payouts_id_fk" FOREIGN KEY ("payout_id") REFERENCES "public"."payouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "earning_entries_credit_key" ON "earning_entries" USING btree ("payment_id") WHERE "earning_entries"."refund_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "earning_entries_refund_key" ON "earning_entries" USING btree ("refund_id");--> statement-breakpoint
CREATE INDEX "earning_entries_job_index" ON "earning_entries" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "earning_entries_mechanic_index" ON "earning_entries" USING btree ("mechanic_id","created_at");--> statement-breakpoint
CREATE INDEX "earning_entries_held_index" ON "earning_entries" USING btree ("mechanic_id") WHERE "earning_entries"."payout_id" is null;--> statement-breakpoint
CREATE INDEX "earning_entries_payout_index" ON "earning_entries" USING btree ("payout_id");--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_refund_id_refunds_id_fk" FOREIGN KEY ("refund_id") REFERENCES "public"."refunds"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_client_id_key" ON "refunds" USING btree ("payment_id","client_id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_pending_key" ON "refunds" USING btree ("payment_id") WHERE "refunds"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "refunds_created_index" ON "refunds" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "payouts_due_index" ON "payouts" USING btree ("due_at") WHERE "payouts"."sending_started_at" is null;--> statement-breakpoint
CREATE INDEX "payouts_mechanic_index" ON "payouts" USING btree ("mechanic_id","due_at","id");--> statement-breakpoint
CREATE INDEX "payouts_unsent_index" ON "payouts" USING btree ("mechanic_id","due_at") WHERE "payouts"."status" <> 'sent';--> statement-breakpoint
-- Every stored refund is of the whole payment, and gets the key of a request without a clientId or an amount.
UPDATE refunds
SET amount_cents = payments.total_cents,
	mechanic_share_cents = payments.mechanic_net_cents,
	client_id = 'remainder-' || attempts.failed_count,
	request_hash = translate(encode(sha256('{}'), 'base64'), '+/=', '-_')
FROM payments, (
	SELECT id, row_number() OVER (PARTITION BY payment_id ORDER BY status <> 'failed', created_at) - 1 AS failed_count
	FROM refunds
) AS attempts
WHERE payments.id = refunds.payment_id AND attempts.id = refunds.id;--> statement-breakpoint
UPDATE audit_events
SET refund_id = refunds.id
FROM refunds JOIN payments ON payments.id = refunds.payment_id
WHERE audit_events.action = 'refund' AND audit_events.job_id = payments.job_id AND audit_events.created_at = refunds.created_at;--> statement-breakpoint
INSERT INTO earning_entries (mechanic_id, job_id, payment_id, amount_cents, payout_id, created_at)
SELECT mechanic_id, job_id, id, mechanic_net_cents, payout_id, captured_at
FROM payments
WHERE status IN ('captured', 'refunded');--> statement-breakpoint
-- The mechanic bears a refund whose net is unsent. That includes a net that a failed payout had rescheduled.
INSERT INTO earning_entries (mechanic_id, job_id, payment_id, refund_id, amount_cents, payout_id, created_at)
SELECT payments.mechanic_id, payments.job_id, payments.id, refunds.id, -refunds.mechanic_share_cents, payments.payout_id, refunds.created_at
FROM refunds
JOIN payments ON payments.id = refunds.payment_id
LEFT JOIN payouts ON payouts.id = payments.payout_id
WHERE refunds.status = 'refunded' AND payouts.sending_started_at IS NULL;--> statement-breakpoint
UPDATE earning_entries
SET payout_id = NULL
WHERE payout_id IN (SELECT payout_id FROM earning_entries GROUP BY payout_id HAVING sum(amount_cents) = 0);--> statement-breakpoint
DELETE FROM payouts
WHERE sending_started_at IS NULL AND NOT EXISTS (SELECT FROM earning_entries WHERE payout_id = payouts.id);--> statement-breakpoint
UPDATE payouts
SET amount_cents = (SELECT sum(amount_cents) FROM earning_entries WHERE payout_id = payouts.id)
WHERE sending_started_at IS NULL;--> statement-breakpoint
UPDATE payouts SET due_at = scheduled_for::timestamp AT TIME ZONE 'UTC';--> statement-breakpoint
UPDATE payouts
SET due_at = scheduled_for::timestamp AT TIME ZONE airports.time_zone
FROM mechanic_profiles JOIN airports ON airports.icao = mechanic_profiles.base_airport
WHERE mechanic_profiles.user_id = payouts.mechanic_id
	AND payouts.sending_started_at IS NULL
	AND airports.time_zone IN (SELECT name FROM pg_timezone_names);--> statement-breakpoint
-- The reason was not stored. "declined" asks the mechanic to check the account, as the app did for every failure.
UPDATE payouts
SET failure_reason = 'declined',
	failure_resolved_at = (
		SELECT min(later.sending_started_at) FROM payouts AS later
		WHERE later.mechanic_id = payouts.mechanic_id AND later.status = 'sent' AND later.sending_started_at > payouts.sending_started_at
	)
WHERE status = 'failed';--> statement-breakpoint
-- Recounts the level of each mechanic who has a paid job that does not count toward it.
UPDATE mechanic_profiles
SET completed_jobs = totals.job_count,
	rating_avg = totals.rating_avg,
	rating_count = totals.rating_count,
	level = CASE
		WHEN totals.job_count >= 40 AND totals.rating_avg >= 4.85 THEN 'elite'
		WHEN totals.job_count >= 10 AND totals.rating_avg >= 4.7 THEN 'top_rated'
		ELSE 'certified'
	END::mechanic_level
FROM (
	SELECT payments.mechanic_id,
		count(*) FILTER (WHERE is_counted) AS job_count,
		round(avg(stars) FILTER (WHERE is_counted), 2) AS rating_avg,
		count(stars) FILTER (WHERE is_counted) AS rating_count
	FROM payments
	CROSS JOIN LATERAL (SELECT status = 'captured' AND labour_cents + callout_cents >= 10000) AS rule (is_counted)
	LEFT JOIN reviews ON reviews.job_id = payments.job_id
	WHERE payments.status IN ('captured', 'refunded')
	GROUP BY payments.mechanic_id
	HAVING NOT bool_and(is_counted)
) AS totals
WHERE totals.mechanic_id = mechanic_profiles.user_id;--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "client_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "request_hash" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "amount_cents" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ALTER COLUMN "mechanic_share_cents" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "payouts" ALTER COLUMN "due_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "payout_id";--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_amount_check" CHECK ("refunds"."amount_cents" > 0 and "refunds"."mechanic_share_cents" >= 0);
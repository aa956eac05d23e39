CREATE TYPE "public"."payment_method" AS ENUM('card', 'direct');--> statement-breakpoint
ALTER TYPE "public"."audit_action" ADD VALUE 'confirm_direct_payment' BEFORE 'resolve_incident_report';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'charge_notice' BEFORE 'job_paid';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'charge_declined' BEFORE 'job_paid';--> statement-breakpoint
ALTER TYPE "public"."payment_failure_reason" ADD VALUE 'unconfirmed';--> statement-breakpoint
ALTER TYPE "public"."payout_failure_reason" ADD VALUE 'returned';--> statement-breakpoint
CREATE TABLE "saved_cards" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"card_token" text NOT NULL,
	"card_brand" text NOT NULL,
	"card_last4" text NOT NULL,
	"expiry_month" integer NOT NULL,
	"expiry_year" integer NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_payout_accounts" (
	"mechanic_id" uuid PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"account_last4" text NOT NULL,
	"verification_url" text,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "earning_entries_held_index";--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "card_brand" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "card_last4" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "earning_entries" ADD COLUMN "is_paid_directly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "is_paid_directly" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "is_backed_by_card" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "billed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "charge_declined_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "method" "payment_method" DEFAULT 'card' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "is_automatic" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "card_token" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "confirmation_url" text;--> statement-breakpoint
ALTER TABLE "saved_cards" ADD CONSTRAINT "saved_cards_account_id_operator_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_payout_accounts" ADD CONSTRAINT "pending_payout_accounts_profile_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."mechanic_profiles"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "earning_entries_held_index" ON "earning_entries" USING btree ("mechanic_id") WHERE "earning_entries"."payout_id" is null and not "earning_entries"."is_paid_directly";--> statement-breakpoint
UPDATE "jobs" SET "billed_at" = greatest("done_at", (
	SELECT max("decided_at") FROM "change_requests" WHERE "job_id" = "jobs"."id" AND "status" = 'approved'
)) WHERE "status" = 'done';

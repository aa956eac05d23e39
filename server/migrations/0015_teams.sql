ALTER TYPE "public"."notification_type" ADD VALUE 'team_invitation' BEFORE 'message';--> statement-breakpoint
ALTER TYPE "public"."notification_type" ADD VALUE 'team_changed' BEFORE 'message';--> statement-breakpoint
CREATE TABLE "team_invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"email" text NOT NULL,
	"team_role" "team_role" NOT NULL,
	"invited_by_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_members" ADD COLUMN "invitation_id" uuid;--> statement-breakpoint
ALTER TABLE "operator_accounts" ADD COLUMN "billing_address" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "posted_by_id" uuid;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "on_site_user_id" uuid;--> statement-breakpoint
-- Until now, each account has had one member, whose id it shares.
UPDATE "jobs" SET "posted_by_id" = "operator_id", "on_site_user_id" = "operator_id";--> statement-breakpoint
ALTER TABLE "jobs" ALTER COLUMN "posted_by_id" SET NOT NULL, ALTER COLUMN "on_site_user_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_account_id_operator_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_invitations" ADD CONSTRAINT "team_invitations_invited_by_id_users_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "team_invitations_email_key" ON "team_invitations" USING btree ("email","account_id");--> statement-breakpoint
CREATE INDEX "team_invitations_account_index" ON "team_invitations" USING btree ("account_id");--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_posted_by_id_users_id_fk" FOREIGN KEY ("posted_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_on_site_user_id_users_id_fk" FOREIGN KEY ("on_site_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
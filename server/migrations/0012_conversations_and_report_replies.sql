ALTER TYPE "public"."notification_type" ADD VALUE 'incident_reply' BEFORE 'incident_resolved';--> statement-breakpoint
CREATE TABLE "incident_replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"report_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"sequence" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_positions" (
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sequence" integer NOT NULL,
	"last_read_sequence" integer NOT NULL,
	CONSTRAINT "read_positions_job_id_mechanic_id_user_id_pk" PRIMARY KEY("job_id","mechanic_id","user_id")
);
--> statement-breakpoint
-- Every existing chat is the conversation of its job's mechanic, and each old row is one party's read position.
INSERT INTO "read_positions" ("job_id", "mechanic_id", "user_id", "last_sequence", "last_read_sequence")
SELECT "job_id", "jobs"."mechanic_id", "user_id", "last_sequence", "last_read_sequence"
FROM "conversations" JOIN "jobs" ON "jobs"."id" = "job_id";--> statement-breakpoint
CREATE TEMPORARY TABLE "job_chats" AS
SELECT "job_id", max("last_sequence") AS "last_sequence", max("last_message_at") AS "last_message_at"
FROM "conversations" GROUP BY "job_id";--> statement-breakpoint
DROP TABLE "conversations";--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"mechanic_id" uuid NOT NULL,
	"operator_id" uuid NOT NULL,
	"last_sequence" integer NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "conversations_job_id_mechanic_id_pk" PRIMARY KEY("job_id","mechanic_id")
);
--> statement-breakpoint
INSERT INTO "conversations" ("job_id", "mechanic_id", "operator_id", "last_sequence", "last_message_at")
SELECT "job_id", "mechanic_id", "operator_id", "last_sequence", "last_message_at"
FROM "job_chats" JOIN "jobs" ON "jobs"."id" = "job_id";--> statement-breakpoint
DROP TABLE "job_chats";--> statement-breakpoint
DROP INDEX "messages_sequence_key";--> statement-breakpoint
DROP INDEX "notifications_message_key";--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "mechanic_id" uuid;--> statement-breakpoint
UPDATE "messages" SET "mechanic_id" = "jobs"."mechanic_id" FROM "jobs" WHERE "jobs"."id" = "job_id";--> statement-breakpoint
ALTER TABLE "messages" ALTER COLUMN "mechanic_id" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "mechanic_id" uuid;--> statement-breakpoint
UPDATE "notifications" SET "mechanic_id" = "jobs"."mechanic_id" FROM "jobs" WHERE "jobs"."id" = "job_id" AND "type" = 'message';--> statement-breakpoint
ALTER TABLE "incident_replies" ADD CONSTRAINT "incident_replies_report_id_incident_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."incident_reports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_replies" ADD CONSTRAINT "incident_replies_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_operator_id_operator_accounts_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."operator_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_fk" FOREIGN KEY ("job_id","mechanic_id") REFERENCES "public"."conversations"("job_id","mechanic_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_positions" ADD CONSTRAINT "read_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_positions" ADD CONSTRAINT "read_positions_conversation_fk" FOREIGN KEY ("job_id","mechanic_id") REFERENCES "public"."conversations"("job_id","mechanic_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "incident_replies_client_id_key" ON "incident_replies" USING btree ("report_id","author_id","client_id");--> statement-breakpoint
CREATE INDEX "conversations_operator_index" ON "conversations" USING btree ("operator_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "conversations_mechanic_index" ON "conversations" USING btree ("mechanic_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "read_positions_unread_index" ON "read_positions" USING btree ("user_id") WHERE "read_positions"."last_read_sequence" < "read_positions"."last_sequence";--> statement-breakpoint
CREATE UNIQUE INDEX "messages_sequence_key" ON "messages" USING btree ("job_id","mechanic_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_message_key" ON "notifications" USING btree ("job_id","mechanic_id","user_id") WHERE "notifications"."type" = 'message';

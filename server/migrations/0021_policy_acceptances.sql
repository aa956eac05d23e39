CREATE TABLE "policy_acceptances" (
	"user_id" uuid NOT NULL,
	"terms_url" text NOT NULL,
	"privacy_url" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "policy_acceptances_user_id_terms_url_privacy_url_pk" PRIMARY KEY("user_id","terms_url","privacy_url")
);
--> statement-breakpoint
ALTER TABLE "policy_acceptances" ADD CONSTRAINT "policy_acceptances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;
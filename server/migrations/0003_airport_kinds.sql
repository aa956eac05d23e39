CREATE TYPE "public"."airport_kind" AS ENUM('airport', 'heliport', 'seaplane_base');--> statement-breakpoint
ALTER TABLE "airports" ADD COLUMN "kind" "airport_kind" DEFAULT 'airport' NOT NULL;
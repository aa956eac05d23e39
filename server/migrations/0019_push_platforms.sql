CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "push_platform" "push_platform";
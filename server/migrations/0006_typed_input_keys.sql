CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION unaccented (COPY = simple);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION unaccented ALTER MAPPING FOR word, numword WITH unaccent, simple;--> statement-breakpoint
-- Merges aircraft whose tail numbers differ only in hyphens into the one that was used last. It takes
-- the best known type. Jobs do not refer to the rows, so all of them follow the key.
UPDATE "aircraft" SET "aircraft_type" = typed."aircraft_type", "is_type_edited" = typed."is_type_edited"
FROM (
	SELECT DISTINCT ON ("operator_id", replace("tail_number", '-', '')) * FROM "aircraft"
	WHERE "aircraft_type" IS NOT NULL
	ORDER BY "operator_id", replace("tail_number", '-', ''), "is_type_edited" DESC, "last_used_at" DESC
) AS typed
WHERE typed."operator_id" = "aircraft"."operator_id" AND typed."id" <> "aircraft"."id"
	AND replace(typed."tail_number", '-', '') = replace("aircraft"."tail_number", '-', '');--> statement-breakpoint
DELETE FROM "aircraft" USING "aircraft" AS later
WHERE later."operator_id" = "aircraft"."operator_id"
	AND replace(later."tail_number", '-', '') = replace("aircraft"."tail_number", '-', '')
	AND (later."last_used_at", later."id") > ("aircraft"."last_used_at", "aircraft"."id");--> statement-breakpoint
-- Removes the trunk prefix from numbers that were typed as +44 (0)20, in the countries that write them so.
UPDATE "users" SET "phone" = regexp_replace("phone", '0', '') WHERE "phone" ~ '^\+(27|31|32|33|41|43|44|46|49|61|64|353|358)0';--> statement-breakpoint
UPDATE "jobs" SET "contact_phone" = regexp_replace("contact_phone", '0', '') WHERE "contact_phone" ~ '^\+(27|31|32|33|41|43|44|46|49|61|64|353|358)0';--> statement-breakpoint
DROP INDEX "aircraft_tail_number_key";--> statement-breakpoint
DROP INDEX "jobs_tail_number_index";--> statement-breakpoint
DROP INDEX "mechanic_profiles_cert_number_index";--> statement-breakpoint
DROP INDEX "mechanic_profiles_search_index";--> statement-breakpoint
DROP INDEX "users_mechanic_search_index";--> statement-breakpoint
ALTER TABLE "aircraft" ADD COLUMN "aircraft_key" text GENERATED ALWAYS AS (replace(tail_number, '-', '')) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "airports" ADD COLUMN "other_codes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "corrected_tail_number" text;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "aircraft_key" text GENERATED ALWAYS AS (replace(coalesce(corrected_tail_number, tail_number), '-', '')) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "airports_display_code_index" ON "airports" USING btree ("display_code");--> statement-breakpoint
CREATE INDEX "jobs_aircraft_index" ON "jobs" USING btree ("operator_id","aircraft_key","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "aircraft_tail_number_key" ON "aircraft" USING btree ("operator_id","aircraft_key");--> statement-breakpoint
CREATE INDEX "jobs_tail_number_index" ON "jobs" USING btree (replace("tail_number", '-', ''),"created_at","id");--> statement-breakpoint
CREATE INDEX "mechanic_profiles_cert_number_index" ON "mechanic_profiles" USING btree (regexp_replace("cert_number", '^[A-Z]*0*([0-9]{4,})[A-Z]*$', '\1'));--> statement-breakpoint
CREATE INDEX "mechanic_profiles_search_index" ON "mechanic_profiles" USING gin (to_tsvector('unaccented', regexp_replace(regexp_replace(regexp_replace(normalize(coalesce("legal_name", '') || ' ' || coalesce("cert_number", '') || ' ' || coalesce(regexp_replace("cert_number", '^[A-Z]*0*([0-9]{4,})[A-Z]*$', '\1'), '') || ' ' || coalesce("base_airport", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[''\u2018\u2019\u02bb\u02bc]', '', 'g') || ' ' || regexp_replace(normalize(coalesce("legal_name", '') || ' ' || coalesce("cert_number", '') || ' ' || coalesce(regexp_replace("cert_number", '^[A-Z]*0*([0-9]{4,})[A-Z]*$', '\1'), '') || ' ' || coalesce("base_airport", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g')));--> statement-breakpoint
CREATE INDEX "users_mechanic_search_index" ON "users" USING gin (to_tsvector('unaccented', regexp_replace(regexp_replace(regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("email", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[''\u2018\u2019\u02bb\u02bc]', '', 'g') || ' ' || regexp_replace(normalize(coalesce("display_name", '') || ' ' || coalesce("email", ''), nfd), '[\u0300-\u036f]', '', 'g'), '[[:punct:]]', ' ', 'g'))) WHERE "users"."role" = 'mechanic';
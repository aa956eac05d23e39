CREATE SEQUENCE "public"."invoice_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1001 CACHE 1;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "purchase_order" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "invoice_number" integer;--> statement-breakpoint
CREATE INDEX "payments_operator_index" ON "payments" USING btree ("operator_id","captured_at");--> statement-breakpoint
CREATE INDEX "payments_captured_index" ON "payments" USING btree ("captured_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_invoice_number_key" ON "payments" USING btree ("invoice_number");--> statement-breakpoint
-- Numbers the captured payments in the order of their capture.
UPDATE "payments" SET "invoice_number" = "numbered"."invoice_number"
FROM (
  SELECT "id", nextval('invoice_numbers') AS "invoice_number"
  FROM (SELECT "id" FROM "payments" WHERE "captured_at" IS NOT NULL ORDER BY "captured_at", "id") AS "captured"
) AS "numbered"
WHERE "payments"."id" = "numbered"."id";--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_check" CHECK (("payments"."invoice_number" is null) = ("payments"."captured_at" is null));
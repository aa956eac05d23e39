import { z } from "zod";
import { pageQuerySchema } from "../../db/pagination.ts";
import { allowBlank, createLineSchema } from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { DAY_MS } from "../../utils/time.ts";

const dateSchema = z.iso
  .date({ error: "Enter a date as YYYY-MM-DD", abort: true })
  .refine(
    (date) => date >= "1970" && date < "2200",
    "Enter a date between 1970 and 2199",
  )
  .describe("Inclusive. An entry's date is the one at its job's airport");

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: "The last day cannot be before the first",
  })
  .refine(
    ({ from, to }) =>
      Date.parse(to) - Date.parse(from) < LIMITS.maxStatementDays * DAY_MS,
    { path: ["to"], error: "A statement covers at most one year" },
  );

export const statementEntryQuerySchema = dateRangeSchema.safeExtend(
  pageQuerySchema.shape,
);

export const purchaseOrderRequestSchema = z
  .object({
    purchaseOrder: allowBlank(
      createLineSchema(LIMITS.purchaseOrderLength),
    ).describe("Null or blank removes it"),
  })
  .meta({ id: "PurchaseOrderRequest" });

import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { HIDDEN_FROM_OPERATORS } from "../pricing/price-view.ts";

const statementAmountsSchema = z
  .object({
    labourCents: z.int(),
    calloutCents: z.int(),
    partsCents: z.int(),
    discountCents: z.int(),
    refundedCents: z.int(),
    totalCents: z
      .int()
      .describe("What operators paid, less refunds. It can be negative"),
    platformFeeCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    deductedCents: z
      .int()
      .optional()
      .describe(
        `The refund shares taken from earnings. ${HIDDEN_FROM_OPERATORS}`,
      ),
    mechanicNetCents: z
      .int()
      .optional()
      .describe(`After deductedCents. ${HIDDEN_FROM_OPERATORS}`),
    revenueCents: z
      .int()
      .optional()
      .describe("totalCents less mechanicNetCents. Only for dispatchers"),
  })
  .meta({ id: "StatementAmounts" });

export type StatementAmounts = z.output<typeof statementAmountsSchema>;

export const statementSchema = z
  .object({
    totals: statementAmountsSchema,
    months: z
      .array(
        z.object({
          month: z.string().describe("YYYY-MM"),
          totals: statementAmountsSchema,
        }),
      )
      .describe("The months that have an entry, latest first"),
    aircraft: z
      .array(z.object({ tailNumber: z.string(), totalCents: z.int() }))
      .describe("Highest total first. Empty except for operators"),
  })
  .meta({ id: "Statement" });

export type Statement = z.output<typeof statementSchema>;

const statementEntrySchema = z
  .object({
    id: z.string().describe("The id of the payment or the refund"),
    type: z.enum(["payment", "refund"]),
    date: z.string().describe("YYYY-MM-DD at the job's airport"),
    invoiceNumber: z.int(),
    purchaseOrder: z.string().nullable(),
    jobId: z.string(),
    tailNumber: z.string(),
    airportCode: z.string(),
    operatorName: z.string(),
    mechanicName: z.string(),
    amounts: statementAmountsSchema,
  })
  .meta({ id: "StatementEntry" });

export type StatementEntry = z.output<typeof statementEntrySchema>;

export const statementEntryPageSchema = createPageSchema(
  "StatementEntryPage",
  statementEntrySchema,
);

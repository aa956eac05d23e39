import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../../db/pagination.ts";
import { LIMITS } from "../../../limits.ts";
import { auditEventSchema } from "../../audit/schemas.ts";
import { jobReferenceSchema } from "../../jobs/job-schema.ts";

export const operatorListQuerySchema = pageQuerySchema.extend({
  status: z.enum(["active", "suspended"]).optional(),
  search: z
    .string()
    .trim()
    .max(
      LIMITS.nameLength.max,
      `Use at most ${LIMITS.nameLength.max} characters`,
    )
    .optional()
    .describe(
      "The start of the company's name or of a member's name or email address, or a job's tail number",
    ),
});

const operatorListItemSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable().describe("The primary member's"),
    phone: z.string().nullable(),
    suspendReason: z
      .string()
      .nullable()
      .describe("Null unless the account is suspended"),
    createdAt: z.date(),
  })
  .meta({ id: "OperatorListItem" });

export const operatorPageSchema = createPageSchema(
  "OperatorPage",
  operatorListItemSchema,
);

export const dispatchOperatorSchema = z
  .object({
    ...operatorListItemSchema.shape,
    paidJobCount: z.int(),
    activeJobs: z
      .array(jobReferenceSchema)
      .describe("From posted to done, newest first"),
    decisions: z.array(auditEventSchema).describe("Newest first"),
  })
  .meta({ id: "DispatchOperator" });

export type DispatchOperator = z.output<typeof dispatchOperatorSchema>;
export type OperatorListItem = z.output<typeof operatorListItemSchema>;
export type OperatorListQuery = z.output<typeof operatorListQuerySchema>;

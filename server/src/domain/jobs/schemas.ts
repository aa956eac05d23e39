import { z } from "zod";
import { pageQuerySchema } from "../../db/pagination.ts";
import {
  allowBlank,
  clientIdSchema,
  createCentsSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
  phoneSchema,
  reasonSchema,
  timestampInputSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";
import { icaoSchema } from "../airports/schemas.ts";
import { qualificationListSchema } from "../mechanics/qualification-schemas.ts";
import {
  hiringMode,
  jobStatus,
  repairOutcome,
  urgency,
} from "../../db/schema/jobs.ts";

export const jobStatusSchema = z
  .enum(jobStatus.enumValues)
  .meta({ id: "JobStatus" });
export const urgencySchema = z
  .enum(urgency.enumValues, "Pick how urgent it is")
  .meta({ id: "Urgency" });
export const hiringModeSchema = z
  .enum(hiringMode.enumValues, "Pick how to hire")
  .meta({ id: "HiringMode" });
export const repairOutcomeSchema = z
  .enum(repairOutcome.enumValues, "Pick an outcome")
  .meta({ id: "RepairOutcome" });

const TAIL_NUMBER_LENGTH_MESSAGE = `Use ${LIMITS.tailNumberLength.min} to ${LIMITS.tailNumberLength.max} characters`;

export const tailNumberSchema = z
  .string("Enter the tail number")
  .overwrite((text) =>
    text
      .normalize("NFKC")
      .replace(/[\s\p{Cf}]/gu, "")
      .replace(/\p{Dash}/gu, "-")
      .toUpperCase(),
  )
  .min(LIMITS.tailNumberLength.min, TAIL_NUMBER_LENGTH_MESSAGE)
  .max(LIMITS.tailNumberLength.max, TAIL_NUMBER_LENGTH_MESSAGE)
  .regex(/^[A-Z0-9-]*$/, "Use only letters, digits and hyphens");

export const aircraftTypeSchema = allowBlank(
  createLineSchema(LIMITS.aircraftTypeLength),
);

export const budgetCentsSchema = createCentsSchema(LIMITS.budgetCents);

export const workSummarySchema = createTextSchema(
  LIMITS.workSummaryLength,
  "Summary required",
);

export const postJobSchema = z
  .object({
    clientId: clientIdSchema,
    tailNumber: tailNumberSchema,
    aircraftType: aircraftTypeSchema.default(null),
    airportIcao: icaoSchema,
    problem: createTextSchema(LIMITS.problemLength, "Describe the problem"),
    photoKeys: z
      .array(idSchema)
      .overwrite((keys) => [...new Set(keys)])
      .max(
        LIMITS.maxPhotosPerJob,
        `Add at most ${LIMITS.maxPhotosPerJob} photos`,
      )
      .default([]),
    urgency: urgencySchema,
    dueAt: timestampInputSchema.nullable().default(null),
    mode: hiringModeSchema,
    budgetCents: budgetCentsSchema.nullable().default(null),
    requiredQualifications: qualificationListSchema.default([]),
    accessNote: allowBlank(createTextSchema(LIMITS.noteLength)).default(null),
    contactPhone: allowBlank(phoneSchema).default(null),
  })
  .refine((job) => job.mode !== "budget" || job.budgetCents !== null, {
    path: ["budgetCents"],
    error: "Enter a budget",
  })
  .refine((job) => job.mode !== "open" || job.budgetCents === null, {
    path: ["budgetCents"],
    error: "A job that is open for quotes has no budget",
  })
  .refine((job) => job.urgency === "scheduled" || job.dueAt === null, {
    path: ["dueAt"],
    error: "Only a scheduled job has a due date",
  })
  .meta({ id: "PostJobRequest" });

export const raiseBudgetSchema = z
  .object({ budgetCents: budgetCentsSchema })
  .meta({ id: "RaiseBudgetRequest" });

export const changeJobStatusSchema = z
  .discriminatedUnion("status", [
    z.object({
      status: z.enum(["en_route", "working"]),
      occurredAt: timestampInputSchema.optional(),
    }),
    z.object({
      status: z.literal("done"),
      workSummary: workSummarySchema,
      repairOutcome: repairOutcomeSchema.optional(),
      occurredAt: timestampInputSchema.optional(),
    }),
  ])
  .meta({ id: "ChangeJobStatusRequest" });

export const cancelJobSchema = z
  .object({
    reason: allowBlank(reasonSchema)
      .default(null)
      .describe("Required from a mechanic"),
  })
  .meta({ id: "CancelJobRequest" });

export const jobListQuerySchema = pageQuerySchema.extend({
  group: z.enum(["active", "past"]).default("active"),
});

export const jobStatusEventSchema = z
  .object({ jobId: z.string(), status: jobStatusSchema, version: z.int() })
  .meta({ id: "JobStatusEvent", description: "Payload of job:status" });

export type PostJobInput = z.output<typeof postJobSchema>;
export type ChangeJobStatusInput = z.output<typeof changeJobStatusSchema>;
export type JobListQuery = z.output<typeof jobListQuerySchema>;
export type JobStatusEvent = z.output<typeof jobStatusEventSchema>;

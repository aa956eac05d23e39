import { z } from "zod";
import { declineReason } from "../../db/schema/declines.ts";
import {
  hiringMode,
  jobStatus,
  repairOutcome,
  urgency,
} from "../../db/schema/jobs.ts";
import {
  allowBlank,
  createCentsSchema,
  createLineSchema,
  createTextSchema,
} from "../../http/field-schemas.ts";
import { LIMITS } from "../../limits.ts";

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
export const declineReasonSchema = z
  .enum(declineReason.enumValues, "Pick a reason")
  .meta({ id: "DeclineReason" });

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
  .regex(/^[A-Z0-9-]*$/, {
    error: "Use only letters, digits and hyphens",
    abort: true,
  })
  .refine(
    (text) => text.length < LIMITS.tailNumberLength.min || /\w-*\w/.test(text),
    "Enter the tail number, such as N123AB",
  );

export const aircraftTypeSchema = allowBlank(
  createLineSchema(LIMITS.aircraftTypeLength),
);

export const budgetCentsSchema = createCentsSchema(LIMITS.budgetCents);

export const workSummarySchema = createTextSchema(
  LIMITS.workSummaryLength,
  "Summary required",
);

export const repostSchema = z
  .boolean()
  .default(false)
  .describe(
    "True posts a replacement that the job's mechanic cannot see. The job must have a mechanic",
  );

export const jobStatusEventSchema = z
  .object({ jobId: z.string(), status: jobStatusSchema, version: z.int() })
  .meta({ id: "JobStatusEvent", description: "Payload of job:status" });

export type JobStatusEvent = z.output<typeof jobStatusEventSchema>;

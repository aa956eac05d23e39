import { z } from "zod";
import { icaoSchema } from "../../domain/airports/icao-schema.ts";
import { expectedVersionSchema } from "../../domain/jobs/expected-version.ts";
import {
  aircraftTypeSchema,
  budgetCentsSchema,
  declineReasonSchema,
  hiringModeSchema,
  repairOutcomeSchema,
  repostSchema,
  tailNumberSchema,
  urgencySchema,
  workSummarySchema,
} from "../../domain/jobs/schemas.ts";
import { qualificationListSchema } from "../../domain/mechanics/qualification-schemas.ts";
import {
  allowBlank,
  clientIdSchema,
  createCentsSchema,
  createTextSchema,
  idSchema,
  reasonSchema,
  timestampInputSchema,
} from "../../http/field-schemas.ts";
import { phoneSchema } from "../../http/contact-schemas.ts";
import { LIMITS } from "../../limits.ts";

const problemSchema = createTextSchema(
  LIMITS.problemLength,
  "Describe the problem",
);
const photoKeysSchema = z
  .array(idSchema)
  .overwrite((keys) => [...new Set(keys)])
  .max(LIMITS.maxPhotosPerJob, `Add at most ${LIMITS.maxPhotosPerJob} photos`);
const accessNoteSchema = allowBlank(createTextSchema(LIMITS.noteLength));
const contactPhoneSchema = allowBlank(phoneSchema);

export const postJobSchema = z
  .object({
    clientId: clientIdSchema,
    tailNumber: tailNumberSchema,
    aircraftType: aircraftTypeSchema.default(null),
    airportIcao: icaoSchema,
    problem: problemSchema,
    photoKeys: photoKeysSchema.default([]),
    urgency: urgencySchema,
    dueAt: timestampInputSchema.nullable().default(null),
    mode: hiringModeSchema,
    budgetCents: budgetCentsSchema.nullable().default(null),
    requiredQualifications: qualificationListSchema.default([]),
    accessNote: accessNoteSchema.default(null),
    contactPhone: contactPhoneSchema.default(null),
    onSiteUserId: idSchema
      .optional()
      .describe("The member at the aircraft. Defaults to the caller"),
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

export const editJobSchema = z
  .object({
    budgetCents: budgetCentsSchema,
    mode: z.literal("open", "A job can only be switched to quotes"),
    problem: problemSchema,
    photoKeys: photoKeysSchema,
    aircraftType: aircraftTypeSchema,
    accessNote: accessNoteSchema,
    contactPhone: contactPhoneSchema,
  })
  .partial()
  .refine((edit) => Object.keys(edit).length > 0, {
    path: ["budgetCents"],
    error: "Enter a budget or another change",
  })
  .refine((edit) => edit.mode === undefined || edit.budgetCents === undefined, {
    path: ["budgetCents"],
    error: "A job that is open for quotes has no budget",
  })
  .meta({ id: "RaiseBudgetRequest" });

export const declineJobSchema = z
  .object({
    reason: declineReasonSchema,
    expectedVersion: expectedVersionSchema,
  })
  .meta({ id: "DeclineJobRequest" });

export const changeOnSiteMemberSchema = z
  .object({ onSiteUserId: idSchema })
  .meta({ id: "ChangeOnSiteMemberRequest" });

export const acceptJobSchema = z
  .object({
    expectedVersion: expectedVersionSchema,
    etaAt: timestampInputSchema
      .optional()
      .describe("The promised arrival. Defaults to the job's proposedEtaAt"),
  })
  .meta({ id: "AcceptJobRequest" });

export const changeArrivalSchema = z
  .object({ etaAt: timestampInputSchema })
  .meta({ id: "ChangeArrivalRequest" });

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
      calloutCents: createCentsSchema({ ...LIMITS.calloutCents, min: 1 })
        .optional()
        .describe(
          "With could_not_reach, a change request proposes this as the whole bill. Defaults to the quote's call-out, or else $100",
        ),
      occurredAt: timestampInputSchema.optional(),
    }),
  ])
  .meta({ id: "ChangeJobStatusRequest" });

export const cancelJobSchema = z
  .object({
    reason: allowBlank(reasonSchema)
      .default(null)
      .describe("Required from a mechanic"),
    repost: repostSchema,
    expectedVersion: expectedVersionSchema,
  })
  .meta({ id: "CancelJobRequest" });

export type PostJobInput = z.output<typeof postJobSchema>;
export type EditJobInput = z.output<typeof editJobSchema>;
export type DeclineJobInput = z.output<typeof declineJobSchema>;
export type ChangeJobStatusInput = z.output<typeof changeJobStatusSchema>;
export type AcceptJobInput = z.output<typeof acceptJobSchema>;
export type CancelJobInput = z.output<typeof cancelJobSchema>;

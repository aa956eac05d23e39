import { z } from "zod";
import { expectedVersionSchema } from "../../../domain/jobs/expected-version.ts";
import {
  repairOutcomeSchema,
  repostSchema,
  workSummarySchema,
} from "../../../domain/jobs/schemas.ts";
import { reasonSchema } from "../../../http/field-schemas.ts";

export const repeatJobAlertSchema = z
  .object({ expectedVersion: expectedVersionSchema })
  .meta({ id: "RepeatJobAlertRequest" });

export const inviteMechanicSchema = z
  .object({ mechanicId: z.uuid(), expectedVersion: expectedVersionSchema })
  .meta({ id: "InviteMechanicRequest" });

export const decideReviewSchema = z
  .object({ decision: z.enum(["remove", "keep"]), reason: reasonSchema })
  .meta({ id: "DecideReviewRequest" });

export const completeJobSchema = z
  .object({
    reason: reasonSchema,
    workSummary: workSummarySchema,
    repairOutcome: repairOutcomeSchema.optional(),
    expectedVersion: expectedVersionSchema,
  })
  .meta({ id: "CompleteJobRequest" });

export const closeJobSchema = z
  .object({
    reason: reasonSchema,
    repost: repostSchema,
    expectedVersion: expectedVersionSchema,
  })
  .meta({ id: "CloseJobRequest" });

export type RepeatJobAlertInput = z.output<typeof repeatJobAlertSchema>;
export type CompleteJobInput = z.output<typeof completeJobSchema>;
export type CloseJobInput = z.output<typeof closeJobSchema>;
export type InviteMechanicInput = z.output<typeof inviteMechanicSchema>;
export type DecideReviewInput = z.output<typeof decideReviewSchema>;

import { z } from "zod";
import { pageQuerySchema } from "../../../db/pagination.ts";
import { unreachedReasonSchema } from "../../../domain/jobs/candidates.ts";
import { tailNumberSchema } from "../../../domain/jobs/schemas.ts";
import { allowBlank } from "../../../http/field-schemas.ts";
import { incidentReportSchema } from "../../incident-reports/schemas.ts";
import { jobSchema } from "../../jobs/job-schema.ts";
import { refundSchema } from "../../payments/schemas.ts";
import { reportedReviewSchema } from "../../reviews/schemas.ts";

export const ATTENTION_REASONS_WORST_FIRST = [
  "nobody_alerted",
  "unfilled",
  "mechanic_suspended",
  "incident_reported",
  "mechanic_late",
  "return_missed",
  "charge_declined",
  "payment_unconfirmed",
  "unpaid",
  "review_reported",
] as const;

export const attentionReasonSchema = z
  .enum(ATTENTION_REASONS_WORST_FIRST)
  .meta({ id: "AttentionReason", description: "Declared worst first" });

const boardJobSchema = z
  .object({
    ...jobSchema.shape,
    attentionItems: z
      .array(
        z
          .object({ reason: attentionReasonSchema, since: z.date() })
          .meta({ id: "AttentionItem" }),
      )
      .describe("Worst first. Empty when the job needs no attention"),
  })
  .meta({ id: "BoardJob" });

export const boardSchema = z
  .object({
    items: z.array(boardJobSchema),
    nextCursor: z.string().nullable(),
    counts: z
      .object({
        attention: z.int(),
        unfilled: z.int(),
        inProgress: z.int(),
        toReview: z.int().describe("Mechanics in the review queue"),
      })
      .meta({ id: "BoardCounts" }),
  })
  .meta({ id: "Board" });

/** The attention group is sorted by rank first, so its cursor is the usual one followed by `.<rank>`. */
const boardCursorSchema = z
  .string()
  .transform((text): { position?: string; rank?: unknown } => {
    const [position, rank] = text.split(".");
    return { position, rank };
  })
  .pipe(
    z.object({
      position: pageQuerySchema.shape.cursor,
      rank: z.coerce
        .number()
        .int()
        .min(0)
        .max(ATTENTION_REASONS_WORST_FIRST.length)
        .default(0),
    }),
  );

export const boardQuerySchema = pageQuerySchema.extend({
  cursor: boardCursorSchema.optional(),
  group: z.enum(["attention", "unfilled", "in_progress"]).default("attention"),
  tailNumber: allowBlank(tailNumberSchema)
    .optional()
    .describe(
      "Overrides group. A whole tail number finds all of its jobs, and a part finds active jobs",
    ),
});

const contactSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
  })
  .meta({ id: "Contact" });

const jobHistoryEventSchema = z
  .object({
    type: z
      .enum([
        "posted",
        "contact_changed",
        "edited",
        "alerted_again",
        "mechanic_invited",
        "matched",
        "arrival_changed",
        "mechanic_unavailable",
        "mechanic_reinstated",
        "replaced",
        "en_route",
        "working",
        "paused",
        "return_changed",
        "resumed",
        "done",
        "logbook_photo_added",
        "paid",
        "cancelled",
        "expired",
        "change_requested",
        "change_approved",
        "change_declined",
        "change_withdrawn",
        "change_lapsed",
        "payment_pending",
        "payment_failed",
        "refund",
        "incident_reported",
        "incident_resolved",
      ])
      .meta({ id: "JobHistoryEventType" }),
    occurredAt: z.date(),
    actorName: z.string().nullish(),
    note: z.string().nullish(),
    amountCents: z
      .int()
      .optional()
      .describe(
        "A payment's total, a refund's amount, or a change request's added parts",
      ),
    addHours: z.number().optional(),
    addCalloutCents: z.int().optional(),
    refundStatus: refundSchema.shape.status.optional(),
  })
  .meta({ id: "JobHistoryEvent" });

export const dispatchJobSchema = z
  .object({
    ...boardJobSchema.shape,
    operatorContact: contactSchema,
    mechanicContact: contactSchema.or(z.null()),
    isOperatorSuspended: z
      .boolean()
      .describe("Closing such a job posts no replacement, even with repost"),
    isRefundPending: z.boolean(),
    hasUnsentEarnings: z
      .boolean()
      .describe(
        "True while the mechanic, not the platform, would bear a refund's share",
      ),
    history: z.array(jobHistoryEventSchema).describe("Oldest first"),
    incidentReports: z.array(incidentReportSchema).describe("Newest first"),
    reportedReview: reportedReviewSchema
      .or(z.null())
      .describe("Null unless the job's review has an open report"),
  })
  .meta({ id: "DispatchJob" });

export const repeatedAlertSchema = z
  .object({
    ...dispatchJobSchema.shape,
    alertResult: z
      .object({
        isSent: z.boolean().describe("False for a repeat within a minute"),
        mechanicCount: z
          .int()
          .describe("The mechanics whom a round reaches now"),
        unreachedReason: unreachedReasonSchema
          .or(z.null())
          .describe("Null unless mechanicCount is 0"),
      })
      .meta({ id: "AlertResult" }),
  })
  .meta({ id: "RepeatedAlert" });

export type AttentionReason = z.output<typeof attentionReasonSchema>;
export type Board = z.output<typeof boardSchema>;
export type BoardJob = z.output<typeof boardJobSchema>;
export type BoardQuery = z.output<typeof boardQuerySchema>;
export type DispatchJob = z.output<typeof dispatchJobSchema>;
export type JobHistoryEvent = z.output<typeof jobHistoryEventSchema>;
export type RepeatedAlert = z.output<typeof repeatedAlertSchema>;

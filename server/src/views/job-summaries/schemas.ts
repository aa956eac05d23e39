import { z } from "zod";
import { jobSchema } from "../jobs/job-schema.ts";
import { paymentSchema, refundSchema } from "../payments/schemas.ts";
import { priceSchema } from "../pricing/price-view.ts";
import { reviewSchema } from "../reviews/schemas.ts";

const jobFieldsSchema = jobSchema.pick({
  status: true,
  allowedActions: true,
  tailNumber: true,
  aircraftType: true,
  airport: true,
  problem: true,
  repairOutcome: true,
  logbookPhotoKey: true,
  operatorName: true,
  createdAt: true,
  paidAt: true,
  refundedCents: true,
  earnings: true,
});

export const jobSummarySchema = z
  .object({
    jobId: z.string(),
    notice: z.string(),
    ...jobFieldsSchema.shape,
    workSummary: z.string(),
    doneAt: z.date(),
    mechanicName: z
      .string()
      .describe("The legal name at the time of the match"),
    certNumber: z
      .string()
      .nullable()
      .describe("Null after the mechanic has deleted their account"),
    billingAddress: z
      .string()
      .nullable()
      .describe("The account's current one. Always null for the mechanic"),
    purchaseOrder: z.string().nullable(),
    price: priceSchema,
    payment: paymentSchema.or(z.null()),
    refunds: z
      .array(refundSchema)
      .describe("Pending and succeeded refunds, oldest first"),
    refund: refundSchema
      .or(z.null())
      .describe("The refund of the whole payment at once, if there is one"),
    review: reviewSchema.or(z.null()),
  })
  .meta({ id: "JobSummary" });

export type JobSummary = z.output<typeof jobSummarySchema>;

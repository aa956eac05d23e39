import { z } from "zod";
import { paymentStatusSchema } from "../jobs/job-schema.ts";
import { refundStatus } from "../../db/schema/payments.ts";

/** The operator's view, which omits the fee and the net. */
export const paymentSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    status: paymentStatusSchema,
    labourCents: z.int(),
    calloutCents: z.int(),
    partsCents: z.int(),
    discountCents: z.int(),
    totalCents: z.int(),
    cardBrand: z.string(),
    cardLast4: z.string(),
    processorOrderId: z.string().nullable(),
    createdAt: z.date(),
    capturedAt: z.date().nullable(),
  })
  .meta({ id: "Payment" });

export const refundSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    status: z.enum(refundStatus.enumValues).meta({ id: "RefundStatus" }),
    amountCents: z.int(),
    createdAt: z.date(),
  })
  .meta({ id: "Refund" });

export type Refund = z.output<typeof refundSchema>;

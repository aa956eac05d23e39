import { z } from "zod";
import { clientIdSchema } from "../../http/field-schemas.ts";
import { paymentStatusSchema } from "../jobs/job-schema.ts";
import { cardSchema } from "../../domain/payments/card.ts";
import { refundStatus } from "../../db/schema/payments.ts";

export const payJobSchema = z
  .object({
    clientId: clientIdSchema,
    expectedTotalCents: z
      .int()
      .nonnegative()
      .describe("The total on screen. No other amount is charged"),
    card: cardSchema,
  })
  .meta({ id: "PayJobRequest" });

export type PayJobRequest = z.output<typeof payJobSchema>;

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

import { z } from "zod";
import { paymentStatusSchema } from "../jobs/job-schema.ts";
import { HIDDEN_FROM_OPERATORS } from "../pricing/price-view.ts";
import { paymentMethod, refundStatus } from "../../db/schema/payments.ts";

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
    method: z.enum(paymentMethod.enumValues).meta({ id: "PaymentMethod" }),
    isAutomatic: z.boolean(),
    cardBrand: z
      .string()
      .nullable()
      .describe("Null for a direct payment, as is cardLast4"),
    cardLast4: z.string().nullable(),
    processorOrderId: z.string().nullable(),
    createdAt: z.date(),
    capturedAt: z.date().nullable(),
    invoiceNumber: z.int().nullable().describe("Null until it is captured"),
  })
  .meta({ id: "Payment" });

export const refundSchema = z
  .object({
    id: z.string(),
    jobId: z.string(),
    tailNumber: z.string(),
    status: z.enum(refundStatus.enumValues).meta({ id: "RefundStatus" }),
    amountCents: z.int(),
    mechanicShareCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    shareBorneBy: z
      .enum(["mechanic", "platform"])
      .nullable()
      .optional()
      .describe(
        `The platform bears the share once the job's payout has left. Null until the refund succeeds, and for a share of 0. ${HIDDEN_FROM_OPERATORS}`,
      ),
    createdAt: z.date(),
  })
  .meta({ id: "Refund" });

export type Refund = z.output<typeof refundSchema>;

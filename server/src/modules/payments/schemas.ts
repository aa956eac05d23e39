import { z } from "zod";
import { expectedVersionSchema } from "../../domain/jobs/expected-version.ts";
import { cardSchema } from "../../domain/payments/card.ts";
import { clientIdSchema, reasonSchema } from "../../http/field-schemas.ts";

export const payJobSchema = z
  .object({
    clientId: clientIdSchema,
    expectedTotalCents: z
      .int()
      .nonnegative()
      .describe("The total on screen. No other amount is charged"),
    card: cardSchema.optional().describe("Defaults to the card on file"),
  })
  .meta({ id: "PayJobRequest" });

export type PayJobRequest = z.output<typeof payJobSchema>;

export const saveCardSchema = z
  .object({ card: cardSchema })
  .meta({ id: "SaveCardRequest" });

export const directPaymentSchema = z
  .object({
    clientId: clientIdSchema,
    expectedTotalCents: z
      .int()
      .nonnegative()
      .describe("The total that the mechanic received"),
  })
  .meta({ id: "DirectPaymentRequest" });

export type DirectPaymentRequest = z.output<typeof directPaymentSchema>;

export const refundRequestSchema = z
  .object({
    reason: reasonSchema,
    amountCents: z
      .int("Enter an amount in whole cents")
      .positive("Enter an amount above zero")
      .optional()
      .describe("Defaults to all that has not been refunded yet"),
    clientId: clientIdSchema.optional().describe("Required with amountCents"),
    expectedVersion: expectedVersionSchema,
  })
  .refine(
    ({ amountCents, clientId }) =>
      amountCents === undefined || clientId !== undefined,
    {
      path: ["clientId"],
      error: "Send a clientId with amountCents, so that a retry refunds once",
    },
  )
  .meta({ id: "RefundRequest" });

export type RefundRequest = z.output<typeof refundRequestSchema>;

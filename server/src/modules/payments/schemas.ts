import { z } from "zod";
import { cardSchema } from "../../domain/payments/card.ts";
import { clientIdSchema } from "../../http/field-schemas.ts";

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

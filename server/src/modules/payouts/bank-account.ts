import { z } from "zod";
import { clientIdSchema, nameSchema } from "../../http/field-schemas.ts";
import { createDigitsSchema } from "../../domain/payments/card.ts";

const ROUTING_DIGIT_WEIGHTS = [3, 7, 1, 3, 7, 1, 3, 7, 1];

/** The ABA checksum. Nine zeros satisfy it but identify no bank. */
function hasValidChecksum(routingNumber: string): boolean {
  const weightedSum = ROUTING_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(routingNumber[index]),
    0,
  );
  return weightedSum > 0 && weightedSum % 10 === 0;
}

export const bankAccountSchema = z
  .object({
    clientId: clientIdSchema
      .optional()
      .describe(
        "With the same details, it creates one account however often it is sent",
      ),
    accountHolderName: nameSchema,
    routingNumber: createDigitsSchema("Enter the routing number")
      .regex(/^\d{9}$/, { error: "A routing number has 9 digits", abort: true })
      .refine(hasValidChecksum, "Check the routing number. A digit is wrong."),
    accountNumber: createDigitsSchema("Enter the account number").regex(
      /^\d{4,17}$/,
      "An account number has 4 to 17 digits",
    ),
  })
  .meta({ id: "PayoutAccountRequest" });

export type PayoutAccountRequest = z.output<typeof bankAccountSchema>;

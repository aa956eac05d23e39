import { saveCard } from "../../src/modules/payments/save-card.ts";
import { CAPTURED_CARD_NUMBER } from "../../test/fakes/fake-payment-processor.ts";
import type { Members } from "./seed-accounts.ts";
import type { SeedContext } from "./seed-context.ts";

/** The flight school's later jobs have a card on file. The other operators type their cards. */
export async function seedSavedCard(
  context: SeedContext,
  { schoolOperator }: Members,
): Promise<void> {
  await saveCard(context, schoolOperator, {
    number: CAPTURED_CARD_NUMBER,
    expiryMonth: 8,
    expiryYear: context.clock.now().getFullYear() + 2,
    cvc: "123",
    postalCode: "80112",
  });
}

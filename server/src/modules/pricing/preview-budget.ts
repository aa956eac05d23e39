import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { getOperatorAccount } from "../../services/accounts/operator-account.ts";
import { isPaymentDirect } from "../../services/payments/call-processor.ts";
import { createPriceView, type Price } from "../../views/pricing/price-view.ts";

export async function previewBudget(
  context: ServerContext,
  operator: Actor,
  budgetCents: number,
): Promise<Price> {
  const terms = { labour: { budgetCents }, calloutCents: 0, partsCents: 0 };
  const rates = getPriceRates(
    {
      feePercent: null,
      discountPercent: null,
      isPaidDirectly: isPaymentDirect(context),
    },
    await getOperatorAccount(context.db, getAccountId(operator)),
  );

  return createPriceView(terms, rates, operator.role);
}

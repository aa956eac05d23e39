import type { ServerContext } from "../../context.ts";
import type { Actor } from "../../actor.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { getUser } from "../../services/users/queries.ts";
import { createPriceView, type Price } from "../../views/pricing/price-view.ts";

export async function previewBudget(
  { db }: ServerContext,
  operator: Actor,
  budgetCents: number,
): Promise<Price> {
  const terms = { labour: { budgetCents }, calloutCents: 0, partsCents: 0 };
  const rates = getPriceRates(
    { feePercent: null, discountPercent: null },
    await getUser(db, operator.id),
  );

  return createPriceView(terms, rates, operator.role);
}

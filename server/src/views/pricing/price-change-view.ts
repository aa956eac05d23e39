import { z } from "zod";
import type { UserRole } from "../../db/schema/users.ts";
import {
  calculatePrice,
  type PriceRates,
  type PriceTerms,
} from "../../domain/pricing/calculate-price.ts";
import { canViewFeeAndNet, HIDDEN_FROM_OPERATORS } from "./price-view.ts";

export const priceChangeSchema = z
  .object({
    rateCents: z
      .int()
      .nullable()
      .describe("Null on a budget job, where added hours cost nothing"),
    discountPercent: z.int(),
    addedLabourCents: z.int(),
    addedPartsCents: z.int(),
    addedDiscountCents: z.int(),
    addedTotalCents: z.int(),
    oldTotalCents: z.int(),
    newTotalCents: z.int(),
    addedNetCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    oldNetCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    newNetCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
  })
  .meta({ id: "PriceChange" });

export type PriceChange = z.output<typeof priceChangeSchema>;

/** Subtracts two whole prices. Pricing the addition alone would round a second time. */
export function createPriceChangeView(
  oldTerms: PriceTerms,
  newTerms: PriceTerms,
  rates: PriceRates,
  viewerRole: UserRole | null,
): PriceChange {
  const oldPrice = calculatePrice(oldTerms, rates);
  const newPrice = calculatePrice(newTerms, rates);

  const operatorView = {
    rateCents:
      "rateCents" in newTerms.labour ? newTerms.labour.rateCents : null,
    discountPercent: rates.discountPercent,
    addedLabourCents: newPrice.labourCents - oldPrice.labourCents,
    addedPartsCents: newPrice.partsCents - oldPrice.partsCents,
    addedDiscountCents: newPrice.discountCents - oldPrice.discountCents,
    addedTotalCents: newPrice.totalCents - oldPrice.totalCents,
    oldTotalCents: oldPrice.totalCents,
    newTotalCents: newPrice.totalCents,
  };

  return canViewFeeAndNet(viewerRole)
    ? {
        ...operatorView,
        addedNetCents: newPrice.mechanicNetCents - oldPrice.mechanicNetCents,
        oldNetCents: oldPrice.mechanicNetCents,
        newNetCents: newPrice.mechanicNetCents,
      }
    : operatorView;
}

import { z } from "zod";
import type { UserRole } from "../../db/schema/users.ts";
import {
  calculatePrice,
  type PriceRates,
  type PriceTerms,
} from "../../domain/pricing/calculate-price.ts";
import { convertTenthsToHours } from "../../domain/pricing/hours.ts";

export const HIDDEN_FROM_OPERATORS = "Absent for operators";

export const priceSchema = z
  .object({
    hours: z
      .number()
      .nullable()
      .describe("Null on a budget job, as is rateCents"),
    rateCents: z.int().nullable(),
    labourCents: z.int(),
    calloutCents: z.int(),
    partsCents: z.int(),
    discountPercent: z.int(),
    discountCents: z.int(),
    totalCents: z.int(),
    feePercent: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    platformFeeCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
    mechanicNetCents: z.int().optional().describe(HIDDEN_FROM_OPERATORS),
  })
  .meta({ id: "Price" });

export type Price = z.output<typeof priceSchema>;

export function canViewFeeAndNet(viewerRole: UserRole | null): boolean {
  return viewerRole === "mechanic" || viewerRole === "dispatcher";
}

/** The price as `viewerRole` may see it. */
export function createPriceView(
  terms: PriceTerms,
  rates: PriceRates,
  viewerRole: UserRole | null,
): Price {
  const { platformFeeCents, mechanicNetCents, ...operatorAmounts } =
    calculatePrice(terms, rates);
  const hourlyLabour = "rateCents" in terms.labour ? terms.labour : null;

  const operatorView = {
    hours: hourlyLabour && convertTenthsToHours(hourlyLabour.hoursTenths),
    rateCents: hourlyLabour && hourlyLabour.rateCents,
    discountPercent: rates.discountPercent,
    ...operatorAmounts,
  };

  return canViewFeeAndNet(viewerRole)
    ? {
        feePercent: rates.feePercent,
        platformFeeCents,
        mechanicNetCents,
        ...operatorView,
      }
    : operatorView;
}

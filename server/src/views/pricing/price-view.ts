import { z } from "zod";
import type { UserRole } from "../../db/schema/users.ts";
import {
  calculatePrice,
  type PriceRates,
  type PriceTerms,
} from "../../domain/pricing/calculate-price.ts";
import { convertTenthsToHours } from "../../domain/pricing/hours.ts";
import {
  listPriceRows,
  priceRowSchema,
} from "../../domain/pricing/price-rows.ts";

export const HIDDEN_FROM_OPERATORS = "Absent for operators";

export const priceSchema = z
  .object({
    rows: z
      .array(priceRowSchema)
      .describe("The bill's lines in display order. They add up to totalCents"),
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
  const amounts = calculatePrice(terms, rates);
  const { platformFeeCents, mechanicNetCents, ...operatorAmounts } = amounts;
  const hourlyLabour = "rateCents" in terms.labour ? terms.labour : null;

  const operatorView = {
    rows: listPriceRows(terms, rates, amounts),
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

import { z } from "zod";
import type { UserRole } from "../../db/schema/users.ts";
import {
  calculateChangePrices,
  type ChangeAmounts,
} from "../../domain/change-requests/change-amounts.ts";
import { listChangeRows } from "../../domain/change-requests/change-rows.ts";
import { priceRowSchema } from "../../domain/pricing/price-rows.ts";
import type { JobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { canViewFeeAndNet, HIDDEN_FROM_OPERATORS } from "./price-view.ts";

export const priceChangeSchema = z
  .object({
    rows: z
      .array(priceRowSchema)
      .describe(
        "What changes, in display order. They add up to addedTotalCents",
      ),
    rateCents: z
      .int()
      .nullable()
      .describe("Null on a budget job, where added hours cost nothing"),
    discountPercent: z.int(),
    addedLabourCents: z.int(),
    addedCalloutCents: z.int(),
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

export function createPriceChangeView(
  change: ChangeAmounts,
  { job, rates }: JobWithRates,
  viewerRole: UserRole | null,
): PriceChange {
  const prices = calculateChangePrices(change, job, rates);
  const { oldPrice, newPrice } = prices;

  const operatorView = {
    rows: listChangeRows(change, job.rateCents, rates, prices),
    rateCents: job.rateCents,
    discountPercent: rates.discountPercent,
    addedLabourCents: newPrice.labourCents - oldPrice.labourCents,
    addedCalloutCents: newPrice.calloutCents - oldPrice.calloutCents,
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

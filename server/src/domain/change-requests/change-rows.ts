import { formatCentsCompact } from "../../utils/format.ts";
import type { PriceRates } from "../pricing/calculate-price.ts";
import { convertTenthsToHours } from "../pricing/hours.ts";
import {
  createPriceRow,
  listDiscountRows,
  listPartsRows,
  type PriceRow,
} from "../pricing/price-rows.ts";
import type { ChangeAmounts, ChangePrices } from "./change-amounts.ts";

function createLabourRow(
  { addHoursTenths }: ChangeAmounts,
  rateCents: number | null,
  { oldPrice, newPrice }: ChangePrices,
): PriceRow {
  const hours = convertTenthsToHours(Math.abs(addHoursTenths));

  return createPriceRow({
    type: "labour",
    label: "Labor",
    detail:
      rateCents === null
        ? `${hours} h, within the budget`
        : `${hours} h × ${formatCentsCompact(rateCents)}`,
    amountCents:
      rateCents === null ? 0 : newPrice.labourCents - oldPrice.labourCents,
  });
}

function createCalloutRow(
  { addCalloutCents, addHoursTenths }: ChangeAmounts,
  rateCents: number | null,
): PriceRow {
  const isAnotherTrip = addCalloutCents > 0 && addHoursTenths >= 0;
  const billLabel = rateCents === null ? "Labor and call-out" : "Call-out";

  return createPriceRow({
    type: "callout",
    label: isAnotherTrip ? "Another call-out" : billLabel,
    amountCents: addCalloutCents,
  });
}

/** What the request changes. The rows add up to the change in the total. `rateCents` is null on a budget job. */
export function listChangeRows(
  change: ChangeAmounts,
  rateCents: number | null,
  rates: PriceRates,
  prices: ChangePrices,
): PriceRow[] {
  const { addPartsCents, partsLines, addHoursTenths, addCalloutCents } = change;
  const hasParts = addPartsCents !== 0 || partsLines.length > 0;
  const discountCents =
    prices.newPrice.discountCents - prices.oldPrice.discountCents;

  return [
    ...(hasParts ? listPartsRows(addPartsCents, partsLines) : []),
    ...(addHoursTenths === 0
      ? []
      : [createLabourRow(change, rateCents, prices)]),
    ...(addCalloutCents === 0 ? [] : [createCalloutRow(change, rateCents)]),
    ...listDiscountRows(rates, { discountCents }),
  ];
}

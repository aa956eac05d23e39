import { z } from "zod";
import type { BillLine } from "../../db/schema/jobs.ts";
import { formatCentsCompact } from "../../utils/format.ts";
import type {
  PriceAmounts,
  PriceRates,
  PriceTerms,
} from "./calculate-price.ts";
import { convertTenthsToHours } from "./hours.ts";

export const priceRowSchema = z
  .object({
    type: z
      .enum(["labour", "callout", "parts_line", "parts", "discount"])
      .meta({
        id: "PriceRowType",
        description:
          "A parts_line is in the mechanic's own words. parts is the amount that has no lines",
      }),
    label: z.string(),
    detail: z
      .string()
      .nullable()
      .describe('A second line under the label, such as "3 h × $100"'),
    percent: z.int().nullable().describe("The rate of a discount"),
    amountCents: z.int().describe("Negative for a deduction"),
  })
  .meta({ id: "PriceRow" });

export type PriceRow = z.output<typeof priceRowSchema>;

export function createPriceRow(
  values: Pick<PriceRow, "type" | "label" | "amountCents"> & Partial<PriceRow>,
): PriceRow {
  return { detail: null, percent: null, ...values };
}

export function sumAmountCents(items: { amountCents: number }[]): number {
  return items.reduce((sum, item) => sum + item.amountCents, 0);
}

function listServiceRows(
  { labour, visitCount = 1 }: PriceTerms,
  { labourCents, calloutCents }: PriceAmounts,
): PriceRow[] {
  if ("budgetCents" in labour) {
    const budgetRow = createPriceRow({
      type: "labour",
      label: "Labor and call-out",
      amountCents: labourCents,
    });
    const calloutRow = createPriceRow({
      type: "callout",
      label: "Another call-out",
      amountCents: calloutCents,
    });
    return calloutCents === 0 ? [budgetRow] : [budgetRow, calloutRow];
  }

  const hours = convertTenthsToHours(labour.hoursTenths);
  return [
    createPriceRow({
      type: "labour",
      label: "Labor",
      detail: `${hours} h × ${formatCentsCompact(labour.rateCents)}`,
      amountCents: labourCents,
    }),
    createPriceRow({
      type: "callout",
      label: "Call-out",
      detail: visitCount > 1 ? `${visitCount} trips` : null,
      amountCents: calloutCents,
    }),
  ];
}

/** One row for each line, then one for what the lines leave of `partsCents`. */
export function listPartsRows(
  partsCents: number,
  partsLines: BillLine[] = [],
): PriceRow[] {
  if (partsLines.length === 0) {
    return [
      createPriceRow({
        type: "parts",
        label: "Parts",
        amountCents: partsCents,
      }),
    ];
  }

  const lineRows = partsLines.map(({ description, partNumber, amountCents }) =>
    createPriceRow({
      type: "parts_line",
      label: description,
      detail: partNumber && `P/N ${partNumber}`,
      amountCents,
    }),
  );
  const otherRow = createPriceRow({
    type: "parts",
    label: "Other parts",
    amountCents: partsCents - sumAmountCents(lineRows),
  });
  return otherRow.amountCents === 0 ? lineRows : [...lineRows, otherRow];
}

export function listDiscountRows(
  { discountPercent }: PriceRates,
  { discountCents }: Pick<PriceAmounts, "discountCents">,
): PriceRow[] {
  if (discountCents === 0) {
    return [];
  }

  return [
    createPriceRow({
      type: "discount",
      label: "Repeat discount",
      percent: discountPercent,
      amountCents: -discountCents,
    }),
  ];
}

/** The bill that the app, the PDF and the receipt draw. The rows add up to `amounts.totalCents`. */
export function listPriceRows(
  terms: PriceTerms,
  rates: PriceRates,
  amounts: PriceAmounts,
): PriceRow[] {
  return [
    ...listServiceRows(terms, amounts),
    ...listPartsRows(terms.partsCents, terms.partsLines),
    ...listDiscountRows(rates, amounts),
  ];
}

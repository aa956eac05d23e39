import { z } from "zod";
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
      .enum(["labour", "callout", "parts", "discount"])
      .meta({ id: "PriceRowType" }),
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

function createRow(
  values: Pick<PriceRow, "type" | "label" | "amountCents"> & Partial<PriceRow>,
): PriceRow {
  return { detail: null, percent: null, ...values };
}

function listServiceRows(
  { labour }: PriceTerms,
  { labourCents, calloutCents }: PriceAmounts,
): PriceRow[] {
  if ("budgetCents" in labour) {
    return [
      createRow({
        type: "labour",
        label: "Labor and call-out",
        amountCents: labourCents,
      }),
    ];
  }

  const hours = convertTenthsToHours(labour.hoursTenths);
  return [
    createRow({
      type: "labour",
      label: "Labor",
      detail: `${hours} h × ${formatCentsCompact(labour.rateCents)}`,
      amountCents: labourCents,
    }),
    createRow({
      type: "callout",
      label: "Call-out",
      amountCents: calloutCents,
    }),
  ];
}

function listPartsRows({ partsCents }: PriceTerms): PriceRow[] {
  return [
    createRow({ type: "parts", label: "Parts", amountCents: partsCents }),
  ];
}

function listDiscountRows(
  { discountPercent }: PriceRates,
  { discountCents }: PriceAmounts,
): PriceRow[] {
  if (discountCents === 0) {
    return [];
  }

  return [
    createRow({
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
    ...listPartsRows(terms),
    ...listDiscountRows(rates, amounts),
  ];
}

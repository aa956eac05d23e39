import type { BillLine } from "../../db/schema/jobs.ts";

const REPEAT_DISCOUNT_PERCENT = 5;

/** What the two parties have agreed, approved change requests included. */
export interface PriceTerms {
  labour: { budgetCents: number } | { hoursTenths: number; rateCents: number };
  calloutCents: number;
  partsCents: number;
  // These two describe the amounts on the bill, and do not change them.
  partsLines?: BillLine[];
  visitCount?: number;
}

export interface PriceRates {
  discountPercent: number;
  feePercent: number;
}

export interface PriceAmounts {
  labourCents: number;
  calloutCents: number;
  partsCents: number;
  discountCents: number;
  totalCents: number;
  platformFeeCents: number;
  mechanicNetCents: number;
}

/** `value` × `numerator` ÷ `denominator` for non-negative integers, rounded half up. The product can exceed 2^53. */
export function multiplyByRatio(
  value: number,
  numerator: number,
  denominator: number,
): number {
  const product = BigInt(value) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + divisor) / (2n * divisor));
}

export function getDiscountPercent(operator: {
  firstJobPaid: boolean;
}): number {
  return operator.firstJobPaid ? REPEAT_DISCOUNT_PERCENT : 0;
}

/**
 * Labour, discount and fee are each rounded once. The rest is addition, so
 * `totalCents = mechanicNetCents + platformFeeCents - discountCents` always holds.
 */
export function calculatePrice(
  { labour, calloutCents, partsCents }: PriceTerms,
  rates: PriceRates,
): PriceAmounts {
  const labourCents =
    "budgetCents" in labour
      ? labour.budgetCents
      : multiplyByRatio(labour.rateCents, labour.hoursTenths, 10);

  const serviceCents = labourCents + calloutCents;
  const discountCents = multiplyByRatio(
    serviceCents,
    rates.discountPercent,
    100,
  );
  const platformFeeCents = multiplyByRatio(serviceCents, rates.feePercent, 100);

  return {
    labourCents,
    calloutCents,
    partsCents,
    discountCents,
    totalCents: serviceCents + partsCents - discountCents,
    platformFeeCents,
    mechanicNetCents: serviceCents + partsCents - platformFeeCents,
  };
}

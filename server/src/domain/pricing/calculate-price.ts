const REPEAT_DISCOUNT_PERCENT = 5;

/** What the two parties have agreed, approved change requests included. */
export interface PriceTerms {
  labour: { budgetCents: number } | { hoursTenths: number; rateCents: number };
  calloutCents: number;
  partsCents: number;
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

/** Divides non-negative integers, rounding half up. */
function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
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
      : divideRoundingHalfUp(labour.hoursTenths * labour.rateCents, 10);

  const serviceCents = labourCents + calloutCents;
  const discountCents = divideRoundingHalfUp(
    serviceCents * rates.discountPercent,
    100,
  );
  const platformFeeCents = divideRoundingHalfUp(
    serviceCents * rates.feePercent,
    100,
  );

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

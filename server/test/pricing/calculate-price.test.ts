import { describe, expect, it } from "vitest";
import { calculatePrice } from "../../src/domain/pricing/calculate-price.ts";

const QUOTED_TERMS = {
  labour: { hoursTenths: 30, rateCents: 10_000 },
  calloutCents: 15_000,
  partsCents: 20_000,
};
const REPEAT_RATES = { discountPercent: 5, feePercent: 15 };

function createLabourTerms(labour) {
  return { labour, calloutCents: 0, partsCents: 0 };
}

describe("calculatePrice", () => {
  it("deducts the repeat discount from labour and call-out", () => {
    const price = calculatePrice(QUOTED_TERMS, REPEAT_RATES);

    expect(price).toMatchObject({ discountCents: 2_250, totalCents: 62_750 });
  });

  it.each([
    [15, 6_750, 58_250],
    [12, 5_400, 59_600],
    [10, 4_500, 60_500],
  ])(
    "at %i percent charges a fee of %i cents and nets %i",
    (feePercent, platformFeeCents, mechanicNetCents) => {
      const price = calculatePrice(QUOTED_TERMS, {
        ...REPEAT_RATES,
        feePercent,
      });

      expect(price).toMatchObject({ platformFeeCents, mechanicNetCents });
    },
  );

  it("rounds 2.3 h at $125.25 up to 28,808 cents", () => {
    const terms = createLabourTerms({ hoursTenths: 23, rateCents: 12_525 });

    expect(calculatePrice(terms, REPEAT_RATES).labourCents).toBe(28_808);
  });

  it("rounds 5% of $200.10 up to 1,001 cents", () => {
    const terms = createLabourTerms({ budgetCents: 20_010 });

    expect(calculatePrice(terms, REPEAT_RATES).discountCents).toBe(1_001);
  });
});

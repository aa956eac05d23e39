import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LIMITS } from "../../src/limits.ts";
import {
  createChangeAmounts,
  getTermsAfterChange,
} from "../../src/domain/change-requests/change-amounts.ts";
import { createPriceChangeView } from "../../src/views/pricing/price-change-view.ts";
import { getAgreedPriceTerms } from "../../src/domain/jobs/job-price.ts";
import { calculatePrice } from "../../src/domain/pricing/calculate-price.ts";
import {
  convertHoursToTenths,
  createHoursSchema,
} from "../../src/domain/pricing/hours.ts";
import {
  listPriceRows,
  sumAmountCents,
} from "../../src/domain/pricing/price-rows.ts";

fc.configureGlobal({ seed: 20_270_109, numRuns: 500 });

const hoursTenthsArbitrary = fc.integer({ min: 1, max: 2_000 });

const jobArbitrary = fc.oneof(
  fc.record({
    budgetCents: fc.constant(null),
    hoursTenths: hoursTenthsArbitrary,
    rateCents: fc.integer(LIMITS.rateCents),
    calloutCents: fc.integer(LIMITS.calloutCents),
    partsCents: fc.integer(LIMITS.partsCents),
  }),
  fc.integer(LIMITS.budgetCents).map((budgetCents) => ({
    budgetCents,
    hoursTenths: 0,
    rateCents: null,
    calloutCents: 0,
    partsCents: 0,
  })),
);

const changeArbitrary = fc.record({
  addHoursTenths: fc.nat(2_000),
  addCalloutCents: fc.integer(LIMITS.calloutCents),
  partsLines: fc.constant([]),
  addPartsCents: fc.integer(LIMITS.partsCents),
});

const changedJobArbitrary = fc
  .tuple(
    jobArbitrary,
    fc.array(changeArbitrary, {
      maxLength: LIMITS.maxChangeRequestsPerJob,
      size: "max",
    }),
  )
  .map(([job, changes]) => changes.reduce(applyChange, job));

const ratesArbitrary = fc.record({
  discountPercent: fc.constantFrom(0, 5),
  feePercent: fc.constantFrom(15, 12, 10),
});

function applyChange(job, change) {
  return { ...job, ...getTermsAfterChange(createChangeAmounts(job, change)) };
}

function calculateJobPrice(job, rates) {
  return calculatePrice(getAgreedPriceTerms(job), rates);
}

describe("for any quote or budget and any approved changes", () => {
  it("the total equals the net plus the fee minus the discount", () => {
    fc.assert(
      fc.property(changedJobArbitrary, ratesArbitrary, (job, rates) => {
        const price = calculateJobPrice(job, rates);

        expect(price.totalCents).toBe(
          price.mechanicNetCents + price.platformFeeCents - price.discountCents,
        );
      }),
    );
  });

  it("the rows add up to the total", () => {
    fc.assert(
      fc.property(changedJobArbitrary, ratesArbitrary, (job, rates) => {
        const price = calculateJobPrice(job, rates);

        const rows = listPriceRows(getAgreedPriceTerms(job), rates, price);

        expect(rows.reduce((sum, row) => sum + row.amountCents, 0)).toBe(
          price.totalCents,
        );
      }),
    );
  });

  it("every amount is a whole number of cents", () => {
    fc.assert(
      fc.property(changedJobArbitrary, ratesArbitrary, (job, rates) => {
        const amounts = Object.values(calculateJobPrice(job, rates));

        expect(amounts).toEqual(amounts.map(Math.trunc));
      }),
    );
  });

  it("parts reach the mechanic with no fee", () => {
    fc.assert(
      fc.property(changedJobArbitrary, ratesArbitrary, (job, rates) => {
        const withoutParts = calculateJobPrice(
          { ...job, partsCents: 0 },
          rates,
        );

        expect(calculateJobPrice(job, rates)).toMatchObject({
          platformFeeCents: withoutParts.platformFeeCents,
          mechanicNetCents: withoutParts.mechanicNetCents + job.partsCents,
        });
      }),
    );
  });

  it("the discount never changes the net", () => {
    fc.assert(
      fc.property(changedJobArbitrary, ratesArbitrary, (job, rates) => {
        const fullPrice = calculateJobPrice(job, {
          ...rates,
          discountPercent: 0,
        });
        const discountedPrice = calculateJobPrice(job, {
          ...rates,
          discountPercent: 5,
        });

        expect(discountedPrice.mechanicNetCents).toBe(
          fullPrice.mechanicNetCents,
        );
      }),
    );
  });

  it("the lines of a further change add up to the total after its approval", () => {
    fc.assert(
      fc.property(
        changedJobArbitrary,
        ratesArbitrary,
        changeArbitrary,
        (job, rates, change) => {
          const lines = createPriceChangeView(
            createChangeAmounts(job, change),
            { job, rates },
            "operator",
          );

          expect(lines.oldTotalCents + sumAmountCents(lines.rows)).toBe(
            calculateJobPrice(applyChange(job, change), rates).totalCents,
          );
        },
      ),
    );
  });
});

it("accepts any hours in tenths and converts them exactly", () => {
  const hoursSchema = createHoursSchema(LIMITS.quoteHours);

  fc.assert(
    fc.property(hoursTenthsArbitrary, (hoursTenths) => {
      const hours = hoursSchema.parse(Number(`${hoursTenths}e-1`));

      expect(convertHoursToTenths(hours)).toBe(hoursTenths);
    }),
  );
});

import fc from "fast-check";
import { expect, it } from "vitest";
import {
  calculateMechanicShareCents,
  calculateRefundableAmounts,
} from "../../src/domain/payments/refund-share.ts";

function listShares(payment, amountsCents) {
  const refunds = [];
  for (const amountCents of amountsCents) {
    const refundable = calculateRefundableAmounts(payment, refunds);
    refunds.push({
      amountCents,
      mechanicShareCents: calculateMechanicShareCents(
        payment,
        refundable,
        amountCents,
      ),
    });
  }
  return refunds.map((refund) => refund.mechanicShareCents);
}

function sumCents(amountsCents) {
  return amountsCents.reduce((sum, amountCents) => sum + amountCents, 0);
}

it("rounds half a cent up", () => {
  const payment = { totalCents: 80_000, mechanicNetCents: 68_000 };

  expect(listShares(payment, [10])).toEqual([9]);
});

it("is exact when amount × net exceeds 2^53", () => {
  const payment = { totalCents: 500_000_002, mechanicNetCents: 499_999_999 };

  expect(listShares(payment, [250_000_001])).toEqual([250_000_000]);
});

it("takes no more than is left of the net", () => {
  const payment = { totalCents: 4, mechanicNetCents: 2 };

  expect(listShares(payment, [1, 1, 1, 1])).toEqual([1, 1, 0, 0]);
});

it("splits the whole net over any refunds that add up to the total", () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 50_000 }), { minLength: 1 }),
      fc.integer({ min: 85, max: 100 }),
      (amountsCents, netPercent) => {
        const totalCents = sumCents(amountsCents);
        const mechanicNetCents = Math.ceil((totalCents * netPercent) / 100);

        const shares = listShares(
          { totalCents, mechanicNetCents },
          amountsCents,
        );

        expect(sumCents(shares)).toBe(mechanicNetCents);
      },
    ),
    { seed: 20_270_110 },
  );
});

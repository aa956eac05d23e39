import { describe, expect, it } from "vitest";
import { createPaidJob, refundPart } from "../factories/payments.ts";
import { createCurrentRange, fetchStatement } from "../factories/statements.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock } from "../support/test-server.ts";

const JANUARY = { from: "2030-01-01", to: "2030-01-31" };
const FEBRUARY = { from: "2030-02-01", to: "2030-02-28" };

/** An $800 job paid at 11:30 PM on January 31 in Denver, which is February 1 in UTC. */
function createJobPaidInJanuary() {
  clock.setTime(new Date("2030-02-01T06:30:00Z"));
  return createPaidJob();
}

describe("GET /statements", () => {
  it("dates a payment at its airport", async () => {
    const { operator } = await createJobPaidInJanuary();

    expect((await fetchStatement(operator, JANUARY)).totals.totalCents).toBe(
      80_000,
    );
    expect((await fetchStatement(operator, FEBRUARY)).totals.totalCents).toBe(
      0,
    );
  });

  it("counts a refund in its own month", async () => {
    const { job, mechanic } = await createJobPaidInJanuary();
    clock.setTime(new Date("2030-02-01T07:30:00Z"));
    await refundPart(job, 20_000);

    const { months } = await fetchStatement(mechanic, {
      from: JANUARY.from,
      to: FEBRUARY.to,
    });

    expect(months).toMatchObject([
      { month: "2030-02", totals: { mechanicNetCents: -17_000 } },
      { month: "2030-01", totals: { mechanicNetCents: 68_000 } },
    ]);
  });

  it("sums an operator's jobs by aircraft, highest first", async () => {
    const { operator } = await createPaidJob({ tailNumber: "N100AA" });
    await createPaidJob({ operator, tailNumber: "N412KA" });
    await createPaidJob({ operator, tailNumber: "N412KA" });

    expect((await fetchStatement(operator)).aircraft).toEqual([
      { tailNumber: "N412KA", totalCents: 152_000 },
      { tailNumber: "N100AA", totalCents: 80_000 },
    ]);
  });

  it("hides the fee, the net and the revenue from an operator", async () => {
    const { operator } = await createPaidJob();

    expect((await fetchStatement(operator)).totals).toEqual({
      labourCents: 80_000,
      calloutCents: 0,
      partsCents: 0,
      discountCents: 0,
      refundedCents: 0,
      totalCents: 80_000,
    });
  });
});

describe("GET /statements/entries", () => {
  it("pages from the newest entry to the oldest", async () => {
    const { job, operator } = await createJobPaidInJanuary();
    clock.setTime(new Date("2030-02-01T07:30:00Z"));
    await refundPart(job, 20_000);
    const fetchPage = (cursor) =>
      getSuccessBody(
        operator.client
          .get("/statements/entries")
          .query({ ...createCurrentRange(), limit: 1, cursor }),
      );

    const firstPage = await fetchPage();
    const lastPage = await fetchPage(firstPage.nextCursor);

    expect(firstPage.items).toMatchObject([
      { type: "refund", date: "2030-02-01" },
    ]);
    expect(lastPage).toMatchObject({
      items: [{ type: "payment", date: "2030-01-31" }],
      nextCursor: null,
    });
  });
});

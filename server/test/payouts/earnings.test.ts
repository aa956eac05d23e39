import { describe, expect, it } from "vitest";
import { hasUnsentEarnings } from "../../src/services/payouts/unsent-earnings.ts";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { createPaidJob, createPendingPayment } from "../factories/payments.ts";
import {
  createDuePayout,
  createScheduledPayout,
  fetchEarnings,
  fetchPayouts,
  MONDAY_NOON,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import {
  createApprovedMechanic,
  createOperator,
  setMechanicStatus,
  updateMechanicProfile,
} from "../factories/users.ts";
import { clock, context } from "../support/test-server.ts";

describe("GET /mechanic/earnings", () => {
  it("holds the net while there is no payout account", async () => {
    const { job, mechanic } = await createPaidJob();

    expect(await fetchEarnings(mechanic)).toMatchObject({
      heldCents: 68_000,
      heldJobCount: 1,
      heldJobs: [
        { jobId: job.id, paidAt: job.paidAt, mechanicNetCents: 68_000 },
      ],
      nextPayoutDate: null,
    });
  });

  it("excludes a pending payment", async () => {
    const { mechanic } = await createPendingPayment();

    expect(await fetchEarnings(mechanic)).toMatchObject({
      heldCents: 0,
      weeksTotalCents: 0,
    });
  });

  it("sums the jobs of one date in the next payout", async () => {
    const { mechanic } = await createScheduledPayout();
    await createPaidJob({ mechanic, budgetCents: 20_000 });

    expect(await fetchEarnings(mechanic)).toMatchObject({
      nextPayoutDate: "2027-01-08",
      nextPayoutCents: 85_000,
      nextPayoutJobCount: 2,
    });
  });

  it("follows the schedule of the mechanic's level", async () => {
    clock.setTime(MONDAY_NOON);
    const { mechanic } = await createPaidJob();
    await updateMechanicProfile(mechanic, { level: "elite" });
    await submitPayoutAccount(mechanic);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      payoutSchedule: "daily",
      nextPayoutDate: "2027-01-05",
    });
  });

  it("pays Thursday evening at the mechanic's base on the next day", async () => {
    clock.setTime(new Date("2027-01-07T17:01:00-07:00"));
    const { mechanic } = await createPaidJob();

    await submitPayoutAccount(mechanic);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      nextPayoutDate: "2027-01-08",
    });
  });

  it("sums the net of each of the last six weeks", async () => {
    clock.setTime(MONDAY_NOON);
    const mechanic = await createApprovedMechanic();
    for (const paidAt of [
      "2026-11-29T23:00Z",
      "2026-11-30T00:00Z",
      "2026-12-06T23:00Z",
      "2027-01-09T12:00Z",
    ]) {
      clock.setTime(new Date(paidAt));
      await createPaidJob({ mechanic });
    }

    expect(await fetchEarnings(mechanic)).toMatchObject({
      weeksTotalCents: 204_000,
      weeks: [
        { startDate: "2026-11-30", netCents: 136_000 },
        { startDate: "2026-12-07", netCents: 0 },
        { startDate: "2026-12-14", netCents: 0 },
        { startDate: "2026-12-21", netCents: 0 },
        { startDate: "2026-12-28", netCents: 0 },
        { startDate: "2027-01-04", netCents: 68_000 },
      ],
    });
  });

  it("stays visible to a suspended mechanic", async () => {
    const { mechanic } = await createPaidJob();
    await setMechanicStatus(mechanic, "suspended");

    expect(await fetchEarnings(mechanic)).toMatchObject({ heldCents: 68_000 });
  });
});

describe("GET /mechanic/payouts", () => {
  it("returns a discounted job's gross, fee and net before the discount", async () => {
    const { mechanic } = await createPaidJob({
      operator: await createOperator({ firstJobPaid: true }),
    });
    await submitPayoutAccount(mechanic);

    const [payout] = await fetchPayouts(mechanic);

    expect(payout.jobs).toMatchObject([
      {
        tailNumber: "N123AB",
        grossCents: 80_000,
        platformFeeCents: 12_000,
        mechanicNetCents: 68_000,
      },
    ]);
  });

  it("pages from the latest date to the earliest", async () => {
    const { job: earlierJob, mechanic } = await createDuePayout();
    const { job: laterJob } = await createPaidJob({ mechanic });

    const { body: firstPage } = await mechanic.client
      .get("/mechanic/payouts")
      .query({ limit: 1 });
    const { body: secondPage } = await mechanic.client
      .get("/mechanic/payouts")
      .query({ limit: 1, cursor: firstPage.nextCursor });

    expect([firstPage, secondPage]).toMatchObject([
      {
        items: [{ scheduledFor: "2027-01-15", jobs: [{ jobId: laterJob.id }] }],
      },
      {
        items: [
          { scheduledFor: "2027-01-08", jobs: [{ jobId: earlierJob.id }] },
        ],
        nextCursor: null,
      },
    ]);
  });

  it("omits another mechanic's payouts", async () => {
    await createScheduledPayout();

    expect(await fetchPayouts(await createApprovedMechanic())).toEqual([]);
  });
});

describe("hasUnsentEarnings", () => {
  it.each([
    ["held", createPaidJob],
    ["scheduled", createScheduledPayout],
  ])("is true for %s funds", async (_description, createEarning) => {
    const { mechanic } = await createEarning();

    expect(await hasUnsentEarnings(context.db, mechanic.id)).toBe(true);
  });

  it("is false once the payout is sent", async () => {
    const { mechanic } = await createDuePayout();
    await sendDuePayouts(context);

    expect(await hasUnsentEarnings(context.db, mechanic.id)).toBe(false);
  });
});

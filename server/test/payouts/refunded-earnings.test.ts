import { describe, expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { fetchJob } from "../factories/jobs.ts";
import { createPaidJob, refundJob, refundPart } from "../factories/payments.ts";
import {
  createDuePayout,
  createScheduledPayout,
  fetchEarnings,
  fetchPayouts,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { listNotifications } from "../factories/users.ts";
import { CLOSED_ACCOUNT_NUMBER } from "../fakes/fake-payout-accounts.ts";
import { suspendProcessorCall } from "../support/processor.ts";
import { context } from "../support/test-server.ts";

describe("a refund before sending starts", () => {
  it("removes the net from the earnings", async () => {
    const { job, mechanic } = await createPaidJob();

    await refundJob(job);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      heldCents: 0,
      heldJobs: [],
      weeksTotalCents: 0,
    });
  });

  it("leaves nothing to schedule when the account is connected", async () => {
    const { job, mechanic } = await createPaidJob();
    await refundJob(job);

    await submitPayoutAccount(mechanic);

    expect(await fetchPayouts(mechanic)).toEqual([]);
  });

  it("removes the job from its payout", async () => {
    const { job, mechanic } = await createScheduledPayout();
    const { job: remainingJob } = await createPaidJob({
      mechanic,
      budgetCents: 20_000,
    });

    await refundJob(job);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { amountCents: 17_000, jobs: [{ jobId: remainingJob.id }] },
    ]);
  });

  it("removes a payout that has no other job", async () => {
    const { job, mechanic } = await createScheduledPayout();

    await refundJob(job);

    expect(await fetchPayouts(mechanic)).toEqual([]);
  });

  it("removes only the share of a partial refund from the payout", async () => {
    const { job, mechanic } = await createScheduledPayout();

    await refundPart(job, 20_000);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      {
        amountCents: 51_000,
        jobs: [{ deductedCents: 17_000, mechanicNetCents: 51_000 }],
      },
    ]);
  });

  it("has its own line in the earnings", async () => {
    const { job, mechanic } = await createPaidJob();

    await refundJob(job);

    expect((await fetchEarnings(mechanic)).recentRefunds).toMatchObject([
      { jobId: job.id, mechanicShareCents: 68_000, shareBorneBy: "mechanic" },
    ]);
  });

  it("leaves no earnings in the job's summary", async () => {
    const { job, mechanic } = await createPaidJob();
    await refundJob(job);

    const response = await mechanic.client.get(`/jobs/${job.id}/summary`);

    expect(response.body.earnings).toMatchObject({ earnedCents: 0 });
  });

  it("notifies the mechanic of the removed amount", async () => {
    const { job, mechanic } = await createScheduledPayout();

    await refundJob(job);

    expect(await listNotifications(mechanic, "refund")).toMatchObject([
      { body: expect.stringContaining("$680.00") },
    ]);
  });
});

describe("a refund after sending starts", () => {
  const closedAccount = { accountNumber: CLOSED_ACCOUNT_NUMBER };

  async function refundDuringSending(job, amountCents) {
    const deliverPayout = await suspendProcessorCall("sendPayout", () =>
      sendDuePayouts(context),
    );
    await refundPart(job, amountCents);
    await deliverPayout();
  }

  it("leaves the payout unchanged", async () => {
    const { job, mechanic } = await createDuePayout();

    await refundDuringSending(job);

    expect(await fetchPayouts(mechanic)).toMatchObject([
      { status: "sent", amountCents: 68_000, jobs: [{ jobId: job.id }] },
    ]);
  });

  it("leaves the net in the weekly totals", async () => {
    const { job, mechanic } = await createDuePayout();

    await refundDuringSending(job);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      weeksTotalCents: 68_000,
    });
  });

  it("is borne by the platform", async () => {
    const { job, mechanic } = await createDuePayout();

    await refundDuringSending(job, 20_000);

    expect((await fetchJob(mechanic, job)).earnings).toEqual({
      earnedCents: 68_000,
      deductedCents: 0,
      platformBorneCents: 17_000,
    });
  });

  it("tells the mechanic that the platform bears it", async () => {
    const { job, mechanic } = await createDuePayout();

    await refundDuringSending(job);

    expect(await listNotifications(mechanic, "refund")).toMatchObject([
      { body: expect.stringContaining("Rampside covers your share") },
    ]);
  });

  it("is not paid out again if the payout fails", async () => {
    const { job, mechanic } = await createDuePayout(closedAccount);

    await refundDuringSending(job);

    expect(await fetchPayouts(mechanic)).toMatchObject([{ status: "failed" }]);
  });

  it("leaves the rest of the net to be rescheduled if the payout fails", async () => {
    const { job, mechanic } = await createDuePayout(closedAccount);
    await refundPart(job, 10_000);

    await refundDuringSending(job, 20_000);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      nextPayoutCents: 42_500,
    });
  });
});

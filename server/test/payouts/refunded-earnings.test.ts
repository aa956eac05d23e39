import { describe, expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { createPaidJob, refundJob } from "../factories/payments.ts";
import {
  createDuePayout,
  createScheduledPayout,
  fetchEarnings,
  fetchPayouts,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { listNotifications } from "../factories/users.ts";
import { CLOSED_ACCOUNT_NUMBER } from "../fakes/fake-payment-processor.ts";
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

  it("notifies the mechanic of the removed amount", async () => {
    const { job, mechanic } = await createScheduledPayout();

    await refundJob(job);

    expect(await listNotifications(mechanic, "refund")).toMatchObject([
      { body: expect.stringContaining("$680.00") },
    ]);
  });
});

describe("a refund after sending starts", () => {
  async function refundDuringSending(job) {
    const deliverPayout = await suspendProcessorCall("sendPayout", () =>
      sendDuePayouts(context),
    );
    await refundJob(job);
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

  it("leaves the net to be rescheduled if the payout fails", async () => {
    const { job, mechanic } = await createDuePayout({
      accountNumber: CLOSED_ACCOUNT_NUMBER,
    });

    await refundDuringSending(job);

    expect(await fetchEarnings(mechanic)).toMatchObject({
      nextPayoutCents: 68_000,
    });
  });
});

import { describe, expect, it } from "vitest";
import { alignPaymentMethods } from "../../src/modules/payments/align-payment-methods.ts";
import { chargeDueJobs } from "../../src/modules/payments/charge-due-jobs.ts";
import { requestChange } from "../factories/change-requests.ts";
import {
  createDirectlyPaidJob,
  createDoneDirectJob,
  submitDirectPayment,
} from "../factories/direct-payments.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import { createPendingPayment, submitRefund } from "../factories/payments.ts";
import {
  fetchEarnings,
  fetchPayouts,
  submitPayoutAccount,
} from "../factories/payouts.ts";
import { createDueCharge } from "../factories/saved-cards.ts";
import { createDispatcher } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { listLedgerAmounts } from "../support/processor.ts";
import { context } from "../support/test-server.ts";

const contextWithoutProcessor = { ...context, paymentProcessor: undefined };

it("prices a repeat job with no fee and no discount", async () => {
  const { operator } = await createDirectlyPaidJob();

  const { job, mechanic } = await createDoneDirectJob({ operator });

  expect((await fetchJob(mechanic, job)).price).toMatchObject({
    discountCents: 0,
    platformFeeCents: 0,
    totalCents: 80_000,
    mechanicNetCents: 80_000,
  });
});

describe("confirming receipt", () => {
  it("records a captured direct payment, and opens the review", async () => {
    const { job, payment } = await createDirectlyPaidJob();

    expect(payment).toMatchObject({
      status: "captured",
      method: "direct",
      cardLast4: null,
    });
    expect(job.status).toBe("paid");
    expect(job.allowedActions).toContain("review");
  });

  it("returns the same payment for a repeated request", async () => {
    const { job, mechanic } = await createDoneDirectJob();
    const confirmReceipt = () =>
      getSuccessBody(
        submitDirectPayment(mechanic, job, { clientId: "receipt" }),
      );

    const [first, second] = await Promise.all([
      confirmReceipt(),
      confirmReceipt(),
    ]);

    expect(second.id).toBe(first.id);
  });

  it("is audited when a dispatcher does it", async () => {
    const { job } = await createDoneDirectJob();
    const dispatcher = await createDispatcher();

    await getSuccessBody(submitDirectPayment(dispatcher, job));

    const { items } = await getSuccessBody(
      dispatcher.client.get("/dispatch/audit-events"),
    );
    expect(items).toMatchObject([{ action: "confirm_direct_payment" }]);
  });

  it("is refused for another total", async () => {
    const { job, mechanic } = await createDoneDirectJob();

    const response = await submitDirectPayment(mechanic, job, {
      expectedTotalCents: 70_000,
    });

    expect(response.body.code).toBe("total_changed");
  });

  it("is refused while a change is pending", async () => {
    const { job, mechanic } = await createDoneDirectJob();
    await requestChange(mechanic, job, { addHours: 0 });

    expect((await submitDirectPayment(mechanic, job)).body.code).toBe(
      "change_request_pending",
    );
  });

  it("is refused for a job that is paid by card", async () => {
    const { job, mechanic } = await createDoneJob();

    expect((await submitDirectPayment(mechanic, job)).body.code).toBe(
      "paid_by_card",
    );
  });
});

describe("a direct payment", () => {
  it("counts as earned, and not as held", async () => {
    const { job, mechanic } = await createDirectlyPaidJob();

    expect(await fetchEarnings(mechanic)).toMatchObject({
      weeksTotalCents: 80_000,
      heldCents: 0,
      directJobs: [{ jobId: job.id }],
    });
  });

  it("is not paid out after a processor is connected", async () => {
    const { mechanic } = await createDirectlyPaidJob();

    await getSuccessBody(submitPayoutAccount(mechanic));

    expect(await fetchPayouts(mechanic)).toEqual([]);
  });

  it("cannot be refunded", async () => {
    const { job } = await createDirectlyPaidJob();

    expect((await submitRefund(await createDispatcher(), job)).body.code).toBe(
      "paid_directly",
    );
  });
});

describe("start-up", () => {
  it("with no processor lets the mechanic confirm a job that was matched with a fee", async () => {
    const { job, mechanic } = await createDoneJob();

    await alignPaymentMethods(contextWithoutProcessor);
    await getSuccessBody(submitDirectPayment(mechanic, job));

    expect((await fetchJob(mechanic, job)).earnings.earnedCents).toBe(80_000);
  });

  it("with no processor leaves a job whose charge is pending", async () => {
    const { job, operator } = await createPendingPayment();

    await alignPaymentMethods(contextWithoutProcessor);

    expect((await fetchJob(operator, job)).isPaidDirectly).toBe(false);
  });

  it("with a processor restores the fee that a job was matched with", async () => {
    const { job, mechanic } = await createDoneJob();
    await alignPaymentMethods(contextWithoutProcessor);

    await alignPaymentMethods(context);

    expect((await fetchJob(mechanic, job)).price.feePercent).toBe(15);
  });

  it("with a processor does not charge at once a job that was to be paid directly", async () => {
    await createDueCharge();
    await alignPaymentMethods(contextWithoutProcessor);

    await alignPaymentMethods(context);
    await chargeDueJobs(context);

    expect(listLedgerAmounts("charge")).toEqual([]);
  });

  it("with a processor keeps a job direct that was matched with no fee", async () => {
    const { job, mechanic } = await createDoneDirectJob();

    await alignPaymentMethods(context);

    expect((await fetchJob(mechanic, job)).isPaidDirectly).toBe(true);
  });
});

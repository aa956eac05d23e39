import { describe, expect, it, vi } from "vitest";
import { auditEvents } from "../../src/db/schema/audit.ts";
import { reconcileRefunds } from "../../src/modules/payments/reconcile-refunds.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import {
  createPaidJob,
  createPendingPayment,
  refundJob,
  submitRefund,
} from "../factories/payments.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import {
  dropNextReply,
  dropNextRequest,
  listLedgerAmounts,
  runReconciliation,
} from "../support/processor.ts";
import { context, paymentProcessor } from "../support/test-server.ts";

describe("POST /dispatch/jobs/{id}/refund", () => {
  it("refunds the whole payment", async () => {
    const { job, operator } = await createPaidJob();

    const refund = await refundJob(job);

    expect(refund).toMatchObject({ status: "refunded", amountCents: 80_000 });
    expect(listLedgerAmounts("refund")).toEqual([80_000]);
    expect(await fetchJob(operator, job)).toMatchObject({
      status: "paid",
      paymentStatus: "refunded",
    });
  });

  it("notifies the operator", async () => {
    const { job, operator } = await createPaidJob();

    await refundJob(job);

    expect(await listNotifications(operator, "refund")).toMatchObject([
      { body: "$800.00 is going back to your Visa ending 4242." },
    ]);
  });

  it("records the dispatcher and the reason in the audit log", async () => {
    const { job } = await createPaidJob();
    const dispatcher = await createDispatcher();

    await submitRefund(dispatcher, job, "Wrong part fitted.");

    expect(await context.db.select().from(auditEvents)).toMatchObject([
      {
        action: "refund",
        dispatcherId: dispatcher.id,
        jobId: job.id,
        reason: "Wrong part fitted.",
      },
    ]);
  });

  it("refunds once for two simultaneous dispatchers", async () => {
    const { job, operator } = await createPaidJob();

    await Promise.all([refundJob(job), refundJob(job)]);

    expect(listLedgerAmounts("refund")).toEqual([80_000]);
    expect(await listNotifications(operator, "refund")).toHaveLength(1);
  });

  it.each([
    ["no payment", createDoneJob],
    ["a pending payment", createPendingPayment],
  ])("responds with 409 for a job with %s", async (_description, createJob) => {
    const { job } = await createJob();

    const response = await submitRefund(await createDispatcher(), job);

    expect(response.body).toMatchObject({
      status: 409,
      code: "payment_not_captured",
    });
  });

  it("requires a reason", async () => {
    const { job } = await createPaidJob();

    const response = await submitRefund(await createDispatcher(), job, " ");

    expect(response.body).toMatchObject({
      status: 400,
      errors: [{ field: "reason" }],
    });
  });

  it.each(["operator", "mechanic"])(
    "responds with 403 to the %s",
    async (role) => {
      const paidJob = await createPaidJob();

      const response = await submitRefund(paidJob[role], paidJob.job);

      expect(response.status).toBe(403);
    },
  );

  it("responds with 409 and keeps the payment when the processor declines", async () => {
    const { job, operator } = await createPaidJob();
    vi.spyOn(paymentProcessor, "refundCharge").mockResolvedValueOnce({
      outcome: "declined",
    });

    const response = await submitRefund(await createDispatcher(), job);

    expect(response.body).toMatchObject({ status: 409, code: "refund_failed" });
    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: "captured",
    });
  });
});

describe("the dispatcher's job history", () => {
  it("gives each refund attempt its own status", async () => {
    const { job } = await createPaidJob();
    const dispatcher = await createDispatcher();
    vi.spyOn(paymentProcessor, "refundCharge").mockResolvedValueOnce({
      outcome: "declined",
    });
    await submitRefund(dispatcher, job, "First attempt.");
    await submitRefund(dispatcher, job, "Second attempt.");

    const response = await dispatcher.client.get(`/dispatch/jobs/${job.id}`);

    expect(response.body.history.slice(-2)).toMatchObject([
      { type: "refund", note: "First attempt.", refundStatus: "failed" },
      { type: "refund", note: "Second attempt.", refundStatus: "refunded" },
    ]);
  });
});

describe("an unconfirmed refund", () => {
  it("is reported as pending", async () => {
    const { job } = await createPaidJob();
    dropNextReply("refundCharge");

    expect(await refundJob(job)).toMatchObject({ status: "pending" });
  });

  it("is shown as pending on the dispatcher's job", async () => {
    const { job } = await createPaidJob();
    const dispatcher = await createDispatcher();
    dropNextReply("refundCharge");
    await refundJob(job);

    const response = await dispatcher.client.get(`/dispatch/jobs/${job.id}`);

    expect(response.body.isRefundPending).toBe(true);
  });

  it("is settled by reconciliation when its reply was lost", async () => {
    const { job, operator } = await createPaidJob();
    dropNextReply("refundCharge");
    await refundJob(job);

    await runReconciliation(reconcileRefunds);

    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: "refunded",
    });
  });

  it("is reported to its dispatcher when it never reached the processor", async () => {
    const { job } = await createPaidJob();
    const dispatcher = await createDispatcher();
    dropNextRequest("refundCharge");
    await submitRefund(dispatcher, job);

    await runReconciliation(reconcileRefunds);

    expect(await listNotifications(dispatcher, "refund")).toMatchObject([
      { title: "Refund failed: N123AB at KDEN" },
    ]);
  });

  it("can be made again after it was voided", async () => {
    const { job } = await createPaidJob();
    dropNextRequest("refundCharge");
    await refundJob(job);
    await runReconciliation(reconcileRefunds);

    await refundJob(job);

    expect(listLedgerAmounts("refund")).toEqual([80_000]);
  });
});

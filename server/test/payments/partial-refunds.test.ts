import { randomUUID } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import { reconcileRefunds } from "../../src/modules/payments/reconcile-refunds.ts";
import { fetchJob } from "../factories/jobs.ts";
import {
  createDoneRepeatJob,
  createPaidJob,
  payJob,
  refundJob,
  refundPart,
  submitPartialRefund,
} from "../factories/payments.ts";
import { createDispatcher, listNotifications } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { extractPageTexts } from "../support/pdf.ts";
import {
  dropNextReply,
  listLedgerAmounts,
  runReconciliation,
} from "../support/processor.ts";
import { paymentProcessor } from "../support/test-server.ts";

describe("a partial refund", () => {
  it("returns only its amount, and leaves the payment captured", async () => {
    const { job, operator } = await createPaidJob();

    await refundPart(job, 20_000);

    expect(listLedgerAmounts("refund")).toEqual([20_000]);
    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: "captured",
      refundedCents: 20_000,
    });
  });

  it("marks the payment refunded when the parts reach its total", async () => {
    const { job, operator } = await createPaidJob();
    await refundPart(job, 20_000);

    await refundPart(job, 60_000);

    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: "refunded",
      refundedCents: 80_000,
    });
  });

  it("leaves the remainder to a request without an amount", async () => {
    const { job } = await createPaidJob();
    await refundPart(job, 20_000);

    expect(await refundJob(job)).toMatchObject({ amountCents: 60_000 });
  });

  it("splits a $582.50 net over three refunds of a $627.50 total", async () => {
    const { job } = await payJob(await createDoneRepeatJob());

    const refunds = [
      await refundPart(job, 10_000),
      await refundPart(job, 10_000),
      await refundPart(job, 42_750),
    ];

    expect(refunds.map((refund) => refund.mechanicShareCents)).toEqual([
      9_283, 9_283, 39_684,
    ]);
  });

  it("tells the operator its amount", async () => {
    const { job, operator } = await createPaidJob();

    await refundPart(job, 20_000);

    expect(await listNotifications(operator, "refund")).toMatchObject([
      { body: "$200.00 is going back to your Visa ending 4242." },
    ]);
  });

  it("is settled by reconciliation when its reply was lost", async () => {
    const { job, mechanic } = await createPaidJob();
    dropNextReply("refundCharge");
    await refundPart(job, 20_000);

    await runReconciliation(reconcileRefunds);

    expect(await fetchJob(mechanic, job)).toMatchObject({
      refundedCents: 20_000,
      earnings: { earnedCents: 51_000 },
    });
  });

  it("is made once when its request is sent twice at once", async () => {
    const { job } = await createPaidJob();
    const clientId = randomUUID();

    await Promise.all([
      refundPart(job, 20_000, { clientId }),
      refundPart(job, 20_000, { clientId }),
    ]);

    expect(listLedgerAmounts("refund")).toEqual([20_000]);
  });
});

describe("a partial refund is refused", () => {
  it("above what is left", async () => {
    const { job } = await createPaidJob();
    await refundPart(job, 20_000);

    const response = await submitPartialRefund(job, 60_001);

    expect(response.body.errors).toEqual([
      { field: "amountCents", message: "Only $600.00 is left to refund" },
    ]);
  });

  it.each([0, -100, 10.5])("for %d cents", async (amountCents) => {
    const { job } = await createPaidJob();

    const response = await submitPartialRefund(job, amountCents);

    expect(response.body.errors).toMatchObject([{ field: "amountCents" }]);
  });

  it("without a clientId", async () => {
    const { job } = await createPaidJob();

    const response = await submitPartialRefund(job, 100, {
      clientId: undefined,
    });

    expect(response.body.errors).toMatchObject([{ field: "clientId" }]);
  });

  it("with the clientId of another amount", async () => {
    const { job } = await createPaidJob();
    await refundPart(job, 20_000, { clientId: "first" });

    const response = await submitPartialRefund(job, 100, { clientId: "first" });

    expect(response.body.code).toBe("client_id_reused");
  });

  it("while another refund is pending", async () => {
    const { job } = await createPaidJob();
    dropNextReply("refundCharge");
    await refundPart(job, 20_000);

    const response = await submitPartialRefund(job, 100);

    expect(response.body).toMatchObject({
      status: 409,
      code: "refund_pending",
    });
  });

  it("from a screen that does not show the last refund", async () => {
    const { job } = await createPaidJob();
    await refundPart(job, 20_000);

    const response = await submitPartialRefund(job, 20_000, {
      expectedVersion: job.version,
    });

    expect(response.body).toMatchObject({
      status: 409,
      title: "This job has changed: a refund was made.",
    });
  });
});

describe("a partial refund is shown", () => {
  it("with its amount and outcome in the audit log", async () => {
    const { job } = await createPaidJob();
    vi.spyOn(paymentProcessor, "refundCharge").mockResolvedValueOnce({
      outcome: "declined",
    });
    await submitPartialRefund(job, 30_000);
    await refundPart(job, 20_000);
    const dispatcher = await createDispatcher();

    const { items } = await getSuccessBody(
      dispatcher.client.get("/dispatch/audit-events"),
    );

    expect(items.map((event) => event.refund)).toEqual([
      { amountCents: 20_000, status: "refunded" },
      { amountCents: 30_000, status: "failed" },
    ]);
  });

  it("without the mechanic's share in the operator's summary", async () => {
    const { job, operator } = await createPaidJob();
    await refundPart(job, 20_000);

    const summary = await getSuccessBody(
      operator.client.get(`/jobs/${job.id}/summary`),
    );

    expect(summary).toMatchObject({
      earnings: null,
      refunds: [{ amountCents: 20_000 }],
    });
    expect(summary.refunds[0]).not.toHaveProperty("mechanicShareCents");
  });

  it("in the PDF", async () => {
    const { job, operator } = await createPaidJob();
    await refundPart(job, 20_000);

    const pdf = await getSuccessBody(
      operator.client.get(`/jobs/${job.id}/summary.pdf`),
    );

    expect(extractPageTexts(pdf)[0]).toMatch(
      /Refunded \$200\.00 on .*Paid after refunds: \$600\.00/,
    );
  });

  it("in what the operator has spent on the aircraft", async () => {
    const { job, operator } = await createPaidJob();
    await refundPart(job, 20_000);

    const { items } = await getSuccessBody(operator.client.get("/aircraft"));

    expect(items).toMatchObject([{ spentCents: 60_000 }]);
  });
});

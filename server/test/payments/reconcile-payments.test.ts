import { describe, expect, it } from "vitest";
import { payJob } from "../../src/modules/payments/pay-job.ts";
import { reconcilePayments } from "../../src/modules/payments/reconcile-payments.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import {
  createPaymentRequest,
  createPendingPayment,
  submitPayment,
} from "../factories/payments.ts";
import { listNotifications } from "../factories/users.ts";
import { DECLINED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import {
  dropNextRequest,
  listLedgerAmounts,
  runReconciliation,
  suspendProcessorCall,
} from "../support/processor.ts";
import { restartDuringProcessorCall } from "../support/restart.ts";
import { context } from "../support/test-server.ts";

describe("a charge whose reply is lost", () => {
  it("stays pending", async () => {
    const { job, operator, payment } = await createPendingPayment();

    expect(payment.status).toBe("pending");
    expect(await fetchJob(operator, job)).toMatchObject({
      status: "done",
      paymentStatus: "pending",
    });
  });

  it("is captured by reconciliation", async () => {
    const { job, operator } = await createPendingPayment();

    await runReconciliation(reconcilePayments);

    expect(await fetchJob(operator, job)).toMatchObject({ status: "paid" });
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("is captured by a repeated request without a second charge", async () => {
    const pendingPayment = await createPendingPayment({ clientId: "first" });

    const response = await submitPayment(pendingPayment, { clientId: "first" });

    expect(response.body.status).toBe("captured");
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
  });

  it("is settled once by two simultaneous reconciliations", async () => {
    const { mechanic } = await createPendingPayment();

    await Promise.all([
      runReconciliation(reconcilePayments),
      runReconciliation(reconcilePayments),
    ]);

    expect(await listNotifications(mechanic, "job_paid")).toHaveLength(1);
  });

  it("stays pending while the processor is unreachable", async () => {
    const { job, operator } = await createPendingPayment();
    dropNextRequest("findOrVoidOperation");

    await runReconciliation(reconcilePayments);

    expect(await fetchJob(operator, job)).toMatchObject({
      paymentStatus: "pending",
    });
  });

  it("is reported to the operator if it was declined", async () => {
    const { operator } = await createPendingPayment({
      card: { number: DECLINED_CARD_NUMBER },
    });

    await runReconciliation(reconcilePayments);

    expect(await listNotifications(operator, "payment_failed")).toMatchObject([
      { body: "Your card was declined. Try another card." },
    ]);
  });
});

describe("a charge that has not reached the processor", () => {
  it("is reported to the operator as not charged", async () => {
    const doneJob = await createDoneJob();
    dropNextRequest("chargeCard");
    await submitPayment(doneJob);

    await runReconciliation(reconcilePayments);

    expect(
      await listNotifications(doneJob.operator, "payment_failed"),
    ).toMatchObject([
      { body: expect.stringContaining("your card was not charged") },
    ]);
  });

  it("is not voided while its request is within the timeout", async () => {
    const doneJob = await createDoneJob();
    const deliverCharge = await suspendProcessorCall("chargeCard", () =>
      submitPayment(doneJob),
    );

    await reconcilePayments(context);
    const response = await deliverCharge();

    expect(response.body.status).toBe("captured");
  });

  it("moves no money when it arrives after the operator has paid again", async () => {
    const { job, operator } = await createDoneJob();
    const deliverLateCharge = await suspendProcessorCall("chargeCard", () =>
      submitPayment({ job, operator }),
    );
    await runReconciliation(reconcilePayments);
    await submitPayment({ job, operator });

    const lateResponse = await deliverLateCharge();

    expect(lateResponse.body).toMatchObject({
      status: 402,
      code: "payment_failed",
    });
    expect(listLedgerAmounts("charge")).toEqual([80_000]);
    expect(await fetchJob(operator, job)).toMatchObject({
      status: "paid",
      paymentStatus: "captured",
    });
  });
});

it("settles a charge after a restart between charge and settlement", async () => {
  const { job, operator } = await createDoneJob();
  const restartedContext = await restartDuringProcessorCall(
    "chargeCard",
    (firstContext) =>
      payJob(firstContext, operator, job.id, createPaymentRequest()),
  );
  expect(await fetchJob(operator, job)).toMatchObject({
    paymentStatus: "pending",
  });

  await runReconciliation(reconcilePayments, restartedContext);

  expect(listLedgerAmounts("charge")).toEqual([80_000]);
  expect(await fetchJob(operator, job)).toMatchObject({ status: "paid" });
});

import { expect, it } from "vitest";
import { formatAirportTime } from "../../src/domain/airports/airport-time.ts";
import {
  CONFIRMATION_TIMEOUT_MS,
  reconcilePayments,
} from "../../src/modules/payments/reconcile-payments.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import { createDoneJob, fetchJob } from "../factories/jobs.ts";
import {
  createUnconfirmedPayment,
  submitPayment,
} from "../factories/payments.ts";
import { PENDING_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { getSuccessBody } from "../support/clients.ts";
import { listNotifications } from "../factories/users.ts";
import { listLedgerAmounts, runReconciliation } from "../support/processor.ts";
import {
  clock,
  context,
  inbox,
  paymentProcessor,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

useDelivery();

/** `action` is "check" or "cancel". */
function sendConfirmationAction({ job, operator }, action) {
  return getSuccessBody(
    operator.client.post(`/jobs/${job.id}/charge-confirmation/${action}`),
  );
}

it("captures a charge that the processor first reported as pending", async () => {
  const doneJob = await createDoneJob();
  const response = await submitPayment(doneJob, {
    card: { number: PENDING_CARD_NUMBER },
  });

  await runReconciliation(reconcilePayments);

  expect(response.body.status).toBe("pending");
  expect((await fetchJob(doneJob.operator, doneJob.job)).status).toBe("paid");
});

it("dates the receipt of a pending charge at its capture", async () => {
  const doneJob = await createDoneJob();
  await getSuccessBody(
    submitPayment(doneJob, { card: { number: PENDING_CARD_NUMBER } }),
  );
  clock.advanceTime(2 * DAY_MS);

  await reconcilePayments(context);
  await waitForIdleQueue();

  const { paidAt, airport } = await fetchJob(doneJob.operator, doneJob.job);
  const receipt = inbox
    .listEmails(doneJob.operator.email)
    .find(({ subject }) => subject.includes("receipt"));
  expect(receipt.text).toContain(
    `Paid ${formatAirportTime(new Date(paidAt), airport, "dateTime")}`,
  );
});

it("gives the confirmation URL to the operator only", async () => {
  const { job, operator, mechanic, payment } = await createUnconfirmedPayment();

  expect((await fetchJob(operator, job)).confirmationUrl).toContain(payment.id);
  expect((await fetchJob(mechanic, job)).confirmationUrl).toBeNull();
});

it("keeps an unconfirmed charge pending through reconciliation", async () => {
  const { job, operator } = await createUnconfirmedPayment();

  await runReconciliation(reconcilePayments);

  expect((await fetchJob(operator, job)).paymentStatus).toBe("pending");
});

it.each([
  [true, "paid"],
  [false, "done"],
])(
  "settles a confirmation with isApproved %s as a %s job",
  async (isApproved, expectedStatus) => {
    const doneJob = await createUnconfirmedPayment();
    paymentProcessor.answerConfirmation(doneJob.payment.id, isApproved);

    const job = await sendConfirmationAction(doneJob, "check");

    expect(job).toMatchObject({
      status: expectedStatus,
      confirmationUrl: null,
    });
  },
);

it("lets the operator cancel and pay with another card, once", async () => {
  const doneJob = await createUnconfirmedPayment();

  await sendConfirmationAction(doneJob, "cancel");
  await getSuccessBody(submitPayment(doneJob));
  paymentProcessor.answerConfirmation(doneJob.payment.id, true);

  expect(listLedgerAmounts("charge")).toEqual([80_000]);
});

it("captures a charge that was confirmed before its cancellation", async () => {
  const doneJob = await createUnconfirmedPayment();
  paymentProcessor.answerConfirmation(doneJob.payment.id, true);

  expect((await sendConfirmationAction(doneJob, "cancel")).status).toBe("paid");
});

it("cancels a confirmation that has timed out, and tells the operator", async () => {
  const { operator } = await createUnconfirmedPayment();
  clock.advanceTime(CONFIRMATION_TIMEOUT_MS);

  await reconcilePayments(context);

  expect(await listNotifications(operator, "payment_failed")).toMatchObject([
    { body: expect.stringContaining("not confirmed") },
  ]);
});

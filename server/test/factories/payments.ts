import { randomUUID } from "node:crypto";
import { CONFIRMATION_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { getSuccessBody } from "../support/clients.ts";
import { dropNextReply } from "../support/processor.ts";
import { advanceJob, createDoneJob, fetchJob } from "./jobs.ts";
import { createCard } from "./payment-methods.ts";
import { createHiredJob } from "./quotes.ts";
import { createDispatcher } from "./users.ts";

/** Expects the $800 total of the job factories, unless the values say otherwise. */
export function createPaymentRequest({ card, ...values } = {}) {
  return {
    clientId: randomUUID(),
    expectedTotalCents: 80_000,
    card: createCard(card),
    ...values,
  };
}

export function submitPayment({ job, operator }, values) {
  return operator.client
    .post(`/jobs/${job.id}/payments`)
    .send(createPaymentRequest(values));
}

/** Pays a done job's current total. Returns its argument with the refreshed `job` and the `payment`. */
export async function payJob(doneJob) {
  const { job, operator } = doneJob;
  const { price } = await fetchJob(operator, job);
  const payment = await getSuccessBody(
    submitPayment(doneJob, { expectedTotalCents: price.totalCents }),
  );

  return { ...doneJob, job: await fetchJob(operator, job), payment };
}

export async function createPaidJob(values) {
  return payJob(await createDoneJob(values));
}

/** An operator's second job: 3 h at $100, a $150 call-out and $200 of parts. */
export async function createDoneRepeatJob() {
  const { operator } = await createPaidJob();
  return advanceJob(await createHiredJob({ operator }), "done");
}

/** A done job whose charge reached the processor, but whose reply was lost. */
export async function createPendingPayment(requestValues) {
  const doneJob = await createDoneJob();
  dropNextReply("chargeCard");
  const payment = await getSuccessBody(submitPayment(doneJob, requestValues));

  return { ...doneJob, payment };
}

/** A done job whose charge awaits the cardholder's confirmation. */
export async function createUnconfirmedPayment() {
  const doneJob = await createDoneJob();
  const payment = await getSuccessBody(
    submitPayment(doneJob, { card: { number: CONFIRMATION_CARD_NUMBER } }),
  );

  return { ...doneJob, payment };
}

export function submitRefund(user, job, reason = "The fault came back.") {
  return user.client.post(`/dispatch/jobs/${job.id}/refund`).send({ reason });
}

export async function refundJob(job) {
  return getSuccessBody(submitRefund(await createDispatcher(), job));
}

export async function submitPartialRefund(job, amountCents, values) {
  const dispatcher = await createDispatcher();
  return dispatcher.client.post(`/dispatch/jobs/${job.id}/refund`).send({
    reason: "One hour was billed twice.",
    clientId: randomUUID(),
    amountCents,
    ...values,
  });
}

export function refundPart(job, amountCents, values) {
  return getSuccessBody(submitPartialRefund(job, amountCents, values));
}

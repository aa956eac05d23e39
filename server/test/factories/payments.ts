import { randomUUID } from "node:crypto";
import { getSuccessBody } from "../support/clients.ts";
import { createDoneJob, fetchJob } from "./jobs.ts";
import { createCard } from "./payment-methods.ts";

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

import { randomUUID } from "node:crypto";
import { getSuccessBody } from "../support/clients.ts";
import { context, paymentProcessor } from "../support/test-server.ts";
import { createDoneJob, fetchJob } from "./jobs.ts";

/** An $800 job that was posted and done while the server had no processor. */
export async function createDoneDirectJob(values) {
  context.paymentProcessor = undefined;
  try {
    return await createDoneJob(values);
  } finally {
    context.paymentProcessor = paymentProcessor;
  }
}

export function submitDirectPayment(user, job, values) {
  return user.client
    .post(`/jobs/${job.id}/direct-payment`)
    .send({ clientId: randomUUID(), expectedTotalCents: 80_000, ...values });
}

export async function createDirectlyPaidJob(values) {
  const doneJob = await createDoneDirectJob(values);
  const payment = await getSuccessBody(
    submitDirectPayment(doneJob.mechanic, doneJob.job),
  );

  return {
    ...doneJob,
    job: await fetchJob(doneJob.operator, doneJob.job),
    payment,
  };
}

import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import { createPaymentRequest } from "../factories/payments.ts";
import { CONFIRMATION_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { context, paymentProcessor } from "../support/test-server.ts";
import {
  fetchCurrentJob,
  getBody,
  sendPost,
  waitForJob,
} from "./job-requests.ts";
import { POLL_OPTIONS } from "./retrying-client.ts";

/** The attempt failed, or the automatic charge came first. */
const LOST_ATTEMPT_CODES = ["payment_failed", "payment_pending", "job_paid"];

const PARTIAL_REFUNDS_CENTS = [10_001, 3_333];

/** Stands in for the passing of 48 hours: makes the job's charge due and starts a run. */
async function startAutomaticCharge(job) {
  await context.pool.query(
    "update jobs set billed_at = now() - interval '49 hours' where id = $1",
    [job.id],
  );
  await context.pool.query("select graphile_worker.add_job('charge_due_jobs')");
}

/** Approves the charge at the processor, as the cardholder does at the job's `confirmationUrl`. */
async function confirmCharge(scenario, job) {
  const paymentId = job.confirmationUrl.split("/").at(-1);
  paymentProcessor.answerConfirmation(paymentId, true);

  await sendPost(
    scenario,
    scenario.operator,
    `/jobs/${job.id}/charge-confirmation/check`,
  );
  scenario.recordWrite("job_events", {
    job_id: job.id,
    payload: { type: "paid", paymentId },
  });
  scenario.confirmedPaymentIds.push(paymentId);
}

/** Returns the job once its payment is no longer pending. */
async function waitForPaymentResult(scenario, job) {
  const hasResult = ({ paymentStatus }) => paymentStatus !== "pending";

  const currentJob = await waitForJob(
    scenario,
    job,
    (candidate) => hasResult(candidate) || candidate.confirmationUrl !== null,
  );
  if (hasResult(currentJob)) {
    return currentJob;
  }

  await confirmCharge(scenario, currentJob);
  return waitForJob(scenario, job, hasResult);
}

/**
 * Leaves a pending payment to the server's reconciliation, and pays again only after a failure. On a
 * job with a card on file, the payment races the automatic charge.
 */
export async function payUntilCaptured(scenario, job) {
  const { client, operator, recordWrite } = scenario;

  const card = scenario.isConfirmationNeeded
    ? { number: CONFIRMATION_CARD_NUMBER }
    : {};

  let currentJob = await fetchCurrentJob(scenario, job);
  if (currentJob.hasCardOnFile) {
    await startAutomaticCharge(job);
  }

  while (currentJob.status !== "paid") {
    const { totalCents } = currentJob.price;
    const response = await client.sendRequest(
      operator,
      "POST",
      `/jobs/${job.id}/payments`,
      createPaymentRequest({ expectedTotalCents: totalCents, card }),
    );

    if (!LOST_ATTEMPT_CODES.includes(response.body.code)) {
      const { id, processorOrderId } = getBody(response);
      const capture = processorOrderId && {
        processor_order_id: processorOrderId,
      };
      recordWrite("payments", { id, total_cents: totalCents, ...capture });
    }
    currentJob = await waitForPaymentResult(scenario, job);
  }
}

/** The mechanic and the dispatcher confirm receipt at once, and one of them is refused. */
export async function confirmDirectPayment(scenario, job, mechanic) {
  const { client, dispatcher, recordWrite } = scenario;
  const { totalCents } = (await fetchCurrentJob(scenario, job)).price;

  const responses = await Promise.all(
    [mechanic, dispatcher].map((user) =>
      client.sendRequest(user, "POST", `/jobs/${job.id}/direct-payment`, {
        clientId: randomUUID(),
        expectedTotalCents: totalCents,
      }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  recordWrite("payments", {
    job_id: job.id,
    method: "direct",
    total_cents: totalCents,
  });
}

/** Refunds `amountCents`, or the remainder. It repeats a pending request, and sends a new one after a failure. */
export async function refundUntilConfirmed(
  { client, dispatcher, recordWrite },
  job,
  amountCents,
) {
  let clientId = randomUUID();

  const refund = await vi.waitUntil(async () => {
    const { body } = await client.sendRequest(
      dispatcher,
      "POST",
      `/dispatch/jobs/${job.id}/refund`,
      {
        reason: "The fault came back.",
        ...(amountCents && { amountCents, clientId }),
      },
    );
    if (body.code === "refund_failed") {
      clientId = randomUUID();
    }
    return body.status === "refunded" && body;
  }, POLL_OPTIONS);

  recordWrite("refunds", {
    id: refund.id,
    status: "refunded",
    amount_cents: refund.amountCents,
  });
}

export async function refundInParts(scenario, job) {
  for (const amountCents of PARTIAL_REFUNDS_CENTS) {
    await refundUntilConfirmed(scenario, job, amountCents);
  }
}

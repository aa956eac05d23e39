import { randomUUID } from "node:crypto";
import { vi } from "vitest";
import { createPaymentRequest } from "../factories/payments.ts";
import { context } from "../support/test-server.ts";
import { fetchCurrentJob, getBody, waitForJob } from "./job-requests.ts";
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

/**
 * Leaves a pending payment to the server's reconciliation, and pays again only after a failure. On a
 * job with a card on file, the payment races the automatic charge.
 */
export async function payUntilCaptured(scenario, job) {
  const { client, operator, recordWrite } = scenario;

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
      createPaymentRequest({ expectedTotalCents: totalCents }),
    );

    if (!LOST_ATTEMPT_CODES.includes(response.body.code)) {
      const { id, processorOrderId } = getBody(response);
      const capture = processorOrderId && {
        processor_order_id: processorOrderId,
      };
      recordWrite("payments", { id, total_cents: totalCents, ...capture });
    }
    currentJob = await waitForJob(
      scenario,
      job,
      ({ paymentStatus }) => paymentStatus !== "pending",
    );
  }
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

/** The expected rules of payments, the automatic charge and the overdue block. */
import { addMilliseconds, HOUR_MS } from "../../src/utils/time.ts";
import { clock, context, paymentProcessor } from "../support/test-server.ts";
import {
  calculateTotalCents,
  hasPendingChange,
  hasPendingPayment,
  setJobStatus,
} from "./model.ts";

const MAX_CHARGES_PER_RUN = 3;

function isOlderThan(time, hourCount) {
  return clock.now() - time >= hourCount * HOUR_MS;
}

export function listOperatorJobs(model, operator) {
  return model.jobs.filter((job) => job.operator === operator);
}

export function hasOverdueJob(model, operator) {
  return listOperatorJobs(model, operator).some(
    (job) =>
      job.status === "done" &&
      !job.isPaidDirectly &&
      isOlderThan(job.billedAt, 72) &&
      (!hasPendingChange(job) || isOlderThan(job.lastChange.createdAt, 72)) &&
      (!hasPendingPayment(job) || job.lastPayment.needsConfirmation),
  );
}

export function awaitsAutomaticCharge(job) {
  return (
    job.status === "done" &&
    job.isBackedByCard &&
    !job.isChargeDeclined &&
    !hasPendingChange(job) &&
    !hasPendingPayment(job)
  );
}

/** For a change that has ended unapproved: the charge follows no sooner than 24 hours later. */
export function postponeCharge(job) {
  if (awaitsAutomaticCharge(job) && isOlderThan(job.billedAt, 24)) {
    job.billedAt = addMilliseconds(clock.now(), -24 * HOUR_MS);
  }
}

export function listDueJobs(model, operator) {
  return listOperatorJobs(model, operator)
    .filter(
      (job) => awaitsAutomaticCharge(job) && isOlderThan(job.billedAt, 48),
    )
    .sort((first, second) => first.billedAt - second.billedAt);
}

/** For a pending payment whose result the server has just received from the processor. */
export function applyProcessorResult(job) {
  const payment = job.lastPayment;
  const { outcome } = paymentProcessor.ledger.get(payment.id).result;

  if (outcome === "pending") {
    payment.needsConfirmation = true;
  } else if (outcome === "succeeded") {
    payment.status = "captured";
    setJobStatus(job, "paid");
  } else {
    payment.status = "failed";
    job.isChargeDeclined ||=
      payment.isAutomatic &&
      (outcome === "declined" || payment.needsConfirmation);
  }
}

/** Adds the job's newest payment to the model, as a pending one for the expected total. */
export async function trackPayment(model, job, values) {
  const { rows } = await context.pool.query(
    "select id from payments where job_id = $1 order by created_at desc limit 1",
    [job.id],
  );

  job.lastPayment = {
    id: rows[0].id,
    status: "pending",
    totalCents: calculateTotalCents(model, job),
    ...values,
  };
}

/** For a run of the automatic charge that has just ended. */
export async function trackAutomaticCharges(model, faultName) {
  for (const operator of model.operators) {
    for (const job of listDueJobs(model, operator).slice(
      0,
      MAX_CHARGES_PER_RUN,
    )) {
      if (listOperatorJobs(model, operator).some(hasPendingPayment)) {
        break;
      }

      await trackPayment(model, job, { isAutomatic: true });
      if (faultName === "none") {
        applyProcessorResult(job);
      }
    }
  }
}

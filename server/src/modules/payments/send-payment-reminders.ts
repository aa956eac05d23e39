import { and, isNull } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import {
  findAutomaticCharge,
  REMIND_AFTER_MS,
  type AutomaticCharge,
} from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { getOperatorAccount } from "../../services/accounts/operator-account.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { MAX_BATCH_SIZE } from "../../services/payments/process-batch.ts";
import { isBilledBy } from "../../services/payments/unpaid-jobs.ts";
import { formatCents } from "../../utils/format.ts";
import { addMilliseconds } from "../../utils/time.ts";
import { calculateAmountsDue } from "./insert-payment.ts";

const HOLD_TEXTS: Partial<Record<AutomaticCharge["status"], string>> = {
  held_by_change: "or later, once the change request is answered",
  held_by_report: "or later, once your report is resolved",
};

async function announceCharge(
  transaction: Transaction,
  job: JobState,
  { status, dueAt }: AutomaticCharge,
): Promise<void> {
  const { db } = transaction;
  const { totalCents } = calculateAmountsDue(
    job,
    await getOperatorAccount(db, job.operatorId),
  );
  const dueTime = formatAirportTime(
    dueAt,
    await getAirport(db, job.airportIcao),
    "dayTime",
  );
  const condition =
    HOLD_TEXTS[status] ?? "unless you pay or report a problem first";

  await notifyOperator(transaction, {
    type: "charge_notice",
    jobId: job.id,
    title: `Upcoming charge: ${formatJobLabel(job)}`,
    body: `${formatCents(totalCents)} will be charged to your card on file on ${dueTime}, ${condition}.`,
  });
}

function requestPayment(
  transaction: Transaction,
  job: JobState,
): Promise<void> {
  return notifyOperator(transaction, {
    type: "payment_reminder",
    jobId: job.id,
    title: `Payment due: ${formatJobLabel(job)}`,
    body: job.isPaidDirectly
      ? "The work is done. Pay your mechanic directly, and they will confirm it here."
      : "The work is done and your mechanic is waiting to be paid.",
  });
}

async function remindOperator(
  transaction: Transaction,
  jobId: string,
): Promise<void> {
  const job = await lockJob(transaction.db, jobId);
  const isUnpaid = job.status === "done" && job.paymentStatus === null;
  if (!isUnpaid || job.paymentRemindedAt !== null) {
    return;
  }

  await updateJob(transaction, job, { paymentRemindedAt: transaction.now });
  const charge = findAutomaticCharge(job);
  if (charge && charge.status !== "declined") {
    await announceCharge(transaction, job, charge);
  } else {
    await requestPayment(transaction, job);
  }
}

export async function sendPaymentReminders(
  context: ServerContext,
): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -REMIND_AFTER_MS);
  const unpaidJobs = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(and(isBilledBy(cutoff), isNull(jobs.paymentRemindedAt)))
    .orderBy(jobs.billedAt)
    .limit(MAX_BATCH_SIZE);

  for (const job of unpaidJobs) {
    await runInTransaction(context, (transaction) =>
      remindOperator(transaction, job.id),
    );
  }
}

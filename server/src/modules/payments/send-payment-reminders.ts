import { and, eq, isNull, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { MAX_BATCH_SIZE } from "../../services/payments/process-batch.ts";

const REMIND_AFTER_DONE_MS = DAY_MS;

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
  await notifyOperator(transaction, {
    type: "payment_reminder",
    jobId,
    title: `Payment due: ${formatJobLabel(job)}`,
    body: "The work is done and your mechanic is waiting to be paid.",
  });
}

export async function sendPaymentReminders(
  context: ServerContext,
): Promise<void> {
  const cutoff = addMilliseconds(context.clock.now(), -REMIND_AFTER_DONE_MS);
  const unpaidJobs = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.status, "done"),
        lte(jobs.doneAt, cutoff),
        isNull(jobs.paymentRemindedAt),
      ),
    )
    .orderBy(jobs.doneAt)
    .limit(MAX_BATCH_SIZE);

  for (const job of unpaidJobs) {
    await runInTransaction(context, (transaction) =>
      remindOperator(transaction, job.id),
    );
  }
}

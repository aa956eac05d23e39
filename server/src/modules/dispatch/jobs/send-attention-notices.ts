import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { attentionNotices } from "../../../db/schema/attention.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { formatJobLabel } from "../../../domain/jobs/job-label.ts";
import { getJobState } from "../../../services/jobs/get-job-state.ts";
import { notifyDispatchers } from "../../../services/users/notify-dispatchers.ts";
import {
  listUnnotifiedJobs,
  type UnnotifiedJob,
} from "../../../views/dispatch/jobs/attention.ts";
import type { AttentionReason } from "../../../views/dispatch/jobs/schemas.ts";

const MAX_JOBS_PER_RUN = 100;

/** Null for a reason whose command notifies the dispatchers itself. */
const REASON_SENTENCES: Record<AttentionReason, string | null> = {
  nobody_alerted: "The aircraft is grounded, and no mechanic could be alerted.",
  unfilled: "The aircraft is grounded, and no mechanic has taken the job.",
  mechanic_suspended: "The mechanic was suspended while on this job.",
  incident_reported: null,
  mechanic_late: "The mechanic is past the promised arrival.",
  return_missed: "The mechanic has not returned for the second visit.",
  charge_declined: "The automatic charge of the card on file was declined.",
  payment_unconfirmed: "The card processor has not confirmed the payment.",
  unpaid: "The work is done, and the job is still unpaid.",
  review_reported: "Someone reported this job's review.",
};

/** Returns false if a concurrent run has recorded the same reasons. */
async function recordNotice(
  db: Database,
  { jobId, reasons }: UnnotifiedJob,
): Promise<boolean> {
  // A job that alerted nobody goes on to be unfilled, which is the same problem.
  const coveredReasons = reasons.includes("nobody_alerted")
    ? [...reasons, "unfilled"]
    : reasons;

  const { rowCount } = await db
    .insert(attentionNotices)
    .values(coveredReasons.map((reason) => ({ jobId, reason })))
    .onConflictDoNothing();
  return rowCount !== 0;
}

async function sendNotice(
  transaction: Transaction,
  unnotifiedJob: UnnotifiedJob,
): Promise<void> {
  const { jobId, reasons } = unnotifiedJob;
  const isRecorded = await recordNotice(transaction.db, unnotifiedJob);
  const body = reasons
    .map((reason) => REASON_SENTENCES[reason])
    .find((sentence) => sentence !== null);
  if (!isRecorded || body === undefined) {
    return;
  }

  const job = await getJobState(transaction.db, jobId);
  await notifyDispatchers(transaction, {
    type: "job_attention",
    jobId,
    title: `Needs attention: ${formatJobLabel(job)}`,
    body,
  });
}

/** Notifies the dispatchers when a job comes onto the Board, and again only for a different problem. */
export async function sendAttentionNotices(
  context: ServerContext,
): Promise<void> {
  for (const job of await listUnnotifiedJobs(
    context.db,
    context.clock.now(),
    MAX_JOBS_PER_RUN,
  )) {
    await runInTransaction(context, (transaction) =>
      sendNotice(transaction, job),
    );
  }
}

import { and, eq, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { isTransitionAllowed } from "../../domain/jobs/lifecycle.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { markOfferedQuotesLost } from "../../services/jobs/mark-offered-quotes-lost.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";

const MAX_JOBS_PER_RUN = 500;

async function markJobExpired(
  transaction: Transaction,
  jobId: string,
): Promise<void> {
  const job = await lockJob(transaction.db, jobId);
  if (!isTransitionAllowed(job.status, "expired", "system")) {
    return;
  }

  await updateJob(transaction, job, { status: "expired" });
  await recordJobEvent(transaction, jobId, {
    type: "expired",
    actorId: null,
    occurredAt: job.expiresAt,
  });
  await markOfferedQuotesLost(
    transaction,
    job,
    "The job expired with no hire.",
  );
  await notifyOperator(transaction, {
    type: "job_expired",
    jobId,
    title: `Expired: ${formatJobLabel(job)}`,
    body: "Nobody was hired within 24 hours. You can repost it.",
  });
}

export async function expireJobs(context: ServerContext): Promise<void> {
  const expiredJobs = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(eq(jobs.status, "posted"), lte(jobs.expiresAt, context.clock.now())),
    )
    .orderBy(jobs.expiresAt)
    .limit(MAX_JOBS_PER_RUN);

  for (const job of expiredJobs) {
    await runInTransaction(context, (transaction) =>
      markJobExpired(transaction, job.id),
    );
  }
}

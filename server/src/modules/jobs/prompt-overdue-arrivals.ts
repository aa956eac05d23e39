import { and, eq, isNull, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { isArrivalOverdue } from "../../services/jobs/job-conditions.ts";
import { notifyMechanic } from "../../services/jobs/notify-participants.ts";

const MAX_JOBS_PER_RUN = 500;

function needsPrompt(now: Date): SQL | undefined {
  return and(isArrivalOverdue(now), isNull(jobs.arrivalPromptedAt));
}

async function promptMechanic(
  transaction: Transaction,
  jobId: string,
): Promise<void> {
  const { db, now } = transaction;

  // No view shows this column, so the job keeps its version.
  const [job] = await db
    .update(jobs)
    .set({ arrivalPromptedAt: now })
    .where(and(eq(jobs.id, jobId), needsPrompt(now)))
    .returning();
  if (!job) {
    return;
  }

  await notifyMechanic(transaction, {
    type: "arrival_overdue",
    jobId,
    title: `Running late? ${formatJobLabel(job)}`,
    body: "Your arrival time has passed. Give the operator a new one, or update your status.",
  });
}

/** Prompts a mechanic once for each promised arrival that is overdue. */
export async function promptOverdueArrivals(
  context: ServerContext,
): Promise<void> {
  const overdueJobs = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(needsPrompt(context.clock.now()))
    .orderBy(jobs.etaAt)
    .limit(MAX_JOBS_PER_RUN);

  for (const job of overdueJobs) {
    await runInTransaction(context, (transaction) =>
      promptMechanic(transaction, job.id),
    );
  }
}

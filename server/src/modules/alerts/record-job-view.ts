import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertJobPosted } from "../../domain/jobs/allowed-actions.ts";
import type { Actor } from "../../actor.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";

/** Returns false if the mechanic had already opened the job. */
async function addJobViewer(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(jobViewers)
    .values({ jobId, mechanicId })
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function recordJobView(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await assertEligible(db, jobId, mechanic.id);
    const job = await lockJob(db, jobId);
    assertJobPosted(job, now);

    const isFirstView = await addJobViewer(db, jobId, mechanic.id);
    if (isFirstView) {
      await updateJob(transaction, job);
    }
  });
}

import type { ServerContext } from "../../context.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertJobPosted } from "../../domain/jobs/allowed-actions.ts";
import type { Actor } from "../../actor.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";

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

    const insertedRows = await db
      .insert(jobViewers)
      .values({ jobId, mechanicId: mechanic.id })
      .onConflictDoNothing()
      .returning();
    if (insertedRows.length > 0) {
      await updateJob(transaction, job);
    }
  });
}

import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { assertOpenToCandidate } from "../../domain/jobs/job-access.ts";
import { checkEligibility, lockJob } from "../../services/jobs/queries.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { jobViewers } from "../../db/schema/alerts.ts";

export async function recordJobView(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const isEligible = await checkEligibility(db, jobId, mechanic.id);
    const job = await lockJob(db, jobId);
    assertOpenToCandidate(job, isEligible, now);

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

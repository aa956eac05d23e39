import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { assertOpenToCandidate } from "../jobs/job-access.ts";
import { checkEligibility, lockJob } from "../jobs/queries.ts";
import { updateJob } from "../jobs/writes/update-job.ts";
import { jobViewers } from "./tables.ts";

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

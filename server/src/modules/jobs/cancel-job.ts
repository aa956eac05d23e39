import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { createFieldError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { markJobCancelled } from "../../services/jobs/mark-job-cancelled.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function cancelJob(
  context: ServerContext,
  actor: Actor,
  jobId: string,
  reason: string | null,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, actor);
    if (job.status === "cancelled") {
      return;
    }

    assertActionAllowed("cancel", job, actor, transaction.now);
    if (actor.role === "mechanic" && reason === null) {
      throw createFieldError("reason", "Give a reason");
    }

    await markJobCancelled(transaction, job, actor, reason);
  });

  return getJob(context, actor, jobId);
}

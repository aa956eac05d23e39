import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { lockJobAsParty } from "./queries.ts";
import { getJob } from "./view/get-job.ts";
import type { Job } from "./view/job-schema.ts";
import { markJobCancelled } from "./writes/mark-job-cancelled.ts";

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

    if (
      actor.role === "mechanic" &&
      job.status === "matched" &&
      reason === null
    ) {
      throw createFieldError("reason", "Give a reason");
    }

    await markJobCancelled(transaction, job, actor, reason);
  });

  return getJob(context, actor, jobId);
}

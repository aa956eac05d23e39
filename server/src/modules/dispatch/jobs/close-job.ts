import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import type { Actor } from "../../../actor.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { markJobClosed } from "../../../services/jobs/mark-job-closed.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type { DispatchJob } from "../../../views/dispatch/jobs/schemas.ts";

export async function closeJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  reason: string,
): Promise<DispatchJob> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    if (job.status === "cancelled") {
      return;
    }

    assertActionAllowed("close", job, dispatcher, transaction.now);
    await markJobClosed(transaction, job, dispatcher, reason);
  });

  return getDispatchJob(context, dispatcher, jobId);
}

import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { Actor } from "../../../services/auth/authenticate-user.ts";
import { lockJob } from "../../../services/jobs/queries.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import { markJobClosed } from "./mark-job-closed.ts";
import type { DispatchJob } from "../../../views/dispatch/jobs/schemas.ts";

export async function closeJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  reason: string,
): Promise<DispatchJob> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    if (job.status !== "cancelled") {
      await markJobClosed(transaction, job, dispatcher, reason);
    }
  });

  return getDispatchJob(context, dispatcher, jobId);
}

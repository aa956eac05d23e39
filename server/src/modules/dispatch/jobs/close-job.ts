import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { lockJob } from "../../jobs/queries.ts";
import { getDispatchJob } from "./get-dispatch-job.ts";
import { markJobClosed } from "./mark-job-closed.ts";
import type { DispatchJob } from "./schemas.ts";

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

import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { recordAuditEvent } from "../../audit/record-audit-event.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { lockJob } from "../../jobs/queries.ts";
import { markJobDone } from "../../jobs/writes/mark-job-done.ts";
import { getDispatchJob } from "./get-dispatch-job.ts";
import type { CompleteJobInput, DispatchJob } from "./schemas.ts";

export async function completeJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  { reason, workSummary, repairOutcome }: CompleteJobInput,
): Promise<DispatchJob> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    if (job.doneAt !== null) {
      return;
    }

    await markJobDone(transaction, job, dispatcher, {
      workSummary,
      repairOutcome: repairOutcome ?? null,
      doneAt: transaction.now,
    });
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "complete_job",
      jobId,
      reason,
    });
  });

  return getDispatchJob(context, dispatcher, jobId);
}

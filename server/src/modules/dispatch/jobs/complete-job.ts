import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import type { Actor } from "../../../services/auth/authenticate-user.ts";
import { lockJob } from "../../../services/jobs/queries.ts";
import { markJobDone } from "../../../services/jobs/mark-job-done.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type {
  CompleteJobInput,
  DispatchJob,
} from "../../../views/dispatch/jobs/schemas.ts";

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

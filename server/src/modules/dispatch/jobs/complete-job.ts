import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import type { Actor } from "../../../actor.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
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

    assertActionAllowed("complete", job, dispatcher, transaction.now);

    await markJobDone(transaction, job, {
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

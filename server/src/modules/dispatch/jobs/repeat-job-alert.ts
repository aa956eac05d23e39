import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { enqueueAlertRound } from "../../alerts/enqueue-alert-round.ts";
import { recordAuditEvent } from "../../audit/record-audit-event.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { assertJobPosted } from "../../jobs/job-access.ts";
import { lockJob } from "../../jobs/queries.ts";
import { updateJob } from "../../jobs/writes/update-job.ts";
import { getDispatchJob } from "./get-dispatch-job.ts";
import type { DispatchJob } from "./schemas.ts";

export async function repeatJobAlert(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
): Promise<DispatchJob> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJob(transaction.db, jobId);
    assertJobPosted(job, transaction.now);

    const updatedJob = await updateJob(transaction, job, {
      alertRound: job.alertRound + 1,
    });
    await enqueueAlertRound(transaction.db, updatedJob);
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "alert_again",
      jobId,
    });
  });

  return getDispatchJob(context, dispatcher, jobId);
}

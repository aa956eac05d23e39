import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { recordAuditEvent } from "../../audit/record-audit-event.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { assertJobPosted } from "../../jobs/job-access.ts";
import { lockJob } from "../../jobs/queries.ts";
import { startAlertRound } from "../../jobs/writes/start-alert-round.ts";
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

    await startAlertRound(transaction, job);
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "alert_again",
      jobId,
    });
  });

  return getDispatchJob(context, dispatcher, jobId);
}

import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../../domain/jobs/expected-version.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { markJobClosed } from "../../../services/replacements/mark-job-closed.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type { DispatchJob } from "../../../views/dispatch/jobs/schemas.ts";
import { assertNoOtherDecision } from "./assert-no-other-decision.ts";
import type { CloseJobInput } from "./schemas.ts";

export async function closeJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  { reason, repost, expectedVersion }: CloseJobInput,
): Promise<DispatchJob> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJob(db, jobId);
    const isRepeatedRequest =
      job.cancelledBy === "dispatcher" && job.cancelReason === reason;
    if (isRepeatedRequest) {
      return;
    }

    await assertNoOtherDecision(db, jobId, dispatcher, "close_job");
    assertJobUnchanged(job, expectedVersion);

    // A job that is already cancelled needs no closing.
    if (job.status !== "cancelled") {
      assertActionAllowed("close", job, dispatcher, now);
      await markJobClosed(transaction, job, dispatcher, reason, { repost });
    }
  });

  return getDispatchJob(context, dispatcher, jobId);
}

import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { createReplacementNotice } from "../../domain/notifications/cancellation-content.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyOtherParticipants } from "../../services/jobs/notify-participants.ts";
import { postReplacement } from "../../services/replacements/post-replacement.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

/** Returns the replacement. The job keeps its status, so that a dispatcher can settle the work done. */
export async function replaceMechanic(
  context: ServerContext,
  operator: Actor,
  jobId: string,
): Promise<Job> {
  const replacementId = await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, operator);
    if (job.nextJobId !== null) {
      return job.nextJobId;
    }

    assertActionAllowed("replace_mechanic", job, operator, transaction.now);

    const replacement = await postReplacement(transaction, job, operator);
    await notifyOtherParticipants(
      transaction,
      operator,
      createReplacementNotice(replacement, operator, null),
    );
    return replacement.id;
  });

  return getJob(context, operator, replacementId);
}

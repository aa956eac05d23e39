import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import {
  assertActionAllowed,
  assertActionPermitted,
} from "../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../domain/jobs/expected-version.ts";
import { createFieldError } from "../../errors.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { markJobCancelled } from "../../services/jobs/mark-job-cancelled.ts";
import { cancelAndReplaceJob } from "../../services/replacements/cancel-and-replace-job.ts";
import { assertNoTeammateEvent } from "../../services/teams/assert-no-teammate-event.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import type { CancelJobInput } from "./schemas.ts";

export async function cancelJob(
  context: ServerContext,
  actor: Actor,
  jobId: string,
  { reason, repost, expectedVersion }: CancelJobInput,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, actor);
    assertActionPermitted("cancel", job, actor);
    if (job.status === "cancelled") {
      // The operator must not take a cancellation that posted a replacement for their own.
      if (job.nextJobId !== null && job.cancelledBy !== actor.role) {
        assertJobUnchanged(job, expectedVersion);
      }
      return;
    }

    const isMatchUnseen =
      job.status === "matched" &&
      job.statusVersion > (expectedVersion ?? Infinity);
    if (isMatchUnseen && actor.role === "operator") {
      await assertNoTeammateEvent(transaction.db, actor, job.id, [
        { type: "matched" },
      ]);
    }
    assertJobUnchanged(job, expectedVersion);
    assertActionAllowed("cancel", job, actor, transaction.now);
    if (actor.role === "mechanic" && reason === null) {
      throw createFieldError("reason", "Give a reason");
    }

    if (repost || actor.role === "mechanic") {
      await cancelAndReplaceJob(transaction, job, actor, reason);
    } else {
      await markJobCancelled(transaction, job, actor, reason);
    }
  });

  return getJob(context, actor, jobId);
}

import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  createCancellationNotice,
  createReplacementNotice,
} from "../../domain/notifications/cancellation-content.ts";
import { getOperatorAccount } from "../accounts/operator-account.ts";
import {
  markJobCancelled,
  recordCancellation,
} from "../jobs/mark-job-cancelled.ts";
import { notifyMechanic, notifyOperator } from "../jobs/notify-participants.ts";
import { postReplacement } from "./post-replacement.ts";

/** `markJobCancelled` with a replacement. The operator's one notice is about the replacement. A suspended account gets no replacement. */
export async function cancelAndReplaceJob(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  reason: string | null,
): Promise<void> {
  const account = await getOperatorAccount(transaction.db, job.operatorId);
  if (account.suspendReason !== null) {
    return markJobCancelled(transaction, job, actor, reason);
  }

  const cancelledJob = await recordCancellation(
    transaction,
    job,
    actor,
    reason,
  );
  const replacement = await postReplacement(transaction, cancelledJob, actor);

  await notifyOperator(
    transaction,
    createReplacementNotice(replacement, actor, reason),
    actor,
  );
  await notifyMechanic(
    transaction,
    createCancellationNotice(job, actor, reason),
    actor,
  );
}

import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  createCancellationNotice,
  createReplacementNotice,
} from "../../domain/notifications/cancellation-content.ts";
import { recordCancellation } from "../jobs/mark-job-cancelled.ts";
import { notifyMechanic, notifyOperator } from "../jobs/notify-participants.ts";
import { postReplacement } from "./post-replacement.ts";

/** `markJobCancelled` with a replacement. The operator's one notice is about the replacement. */
export async function cancelAndReplaceJob(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  reason: string | null,
): Promise<void> {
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

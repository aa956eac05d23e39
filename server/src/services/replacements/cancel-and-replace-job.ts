import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  createCancellationNotice,
  createReplacementNotice,
} from "../../domain/notifications/cancellation-content.ts";
import { getParticipantIds } from "../jobs/get-participant-ids.ts";
import { recordCancellation } from "../jobs/mark-job-cancelled.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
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

  const { operatorIds, mechanicIds } = await getParticipantIds(
    transaction.db,
    job.id,
  );
  await notifyUsers(
    transaction,
    operatorIds.filter((userId) => userId !== actor.id),
    createReplacementNotice(replacement, actor, reason),
  );
  await notifyUsers(
    transaction,
    mechanicIds.filter((userId) => userId !== actor.id),
    createCancellationNotice(job, actor, reason),
  );
}

import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  createCancellationNotice,
  createOperatorCancellationNotice,
} from "../../domain/notifications/cancellation-content.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { closePendingChange } from "./close-pending-change.ts";
import { markOfferedQuotesLost } from "./mark-offered-quotes-lost.ts";
import { notifyMechanic, notifyOperator } from "./notify-participants.ts";
import { notifyTeammates } from "./notify-teammates.ts";
import { updateJob } from "./update-job.ts";

/** Every step of a cancellation except the participants' notice. Returns the cancelled job. */
export async function recordCancellation(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  reason: string | null,
): Promise<JobRow> {
  const cancelledJob = await updateJob(transaction, job, {
    status: "cancelled",
    cancelledAt: transaction.now,
    cancelledBy: actor.role,
    cancelReason: reason,
  });
  await markOfferedQuotesLost(transaction, job, "The job was cancelled.");
  await closePendingChange(transaction, job.id, "lapsed", null);
  await recordJobEvent(transaction, job.id, {
    type: "cancelled",
    actorId: actor.id,
  });
  return cancelledJob;
}

/** The caller has locked the job and checked that `actor` may cancel it. */
export async function markJobCancelled(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  reason: string | null,
): Promise<void> {
  await recordCancellation(transaction, job, actor, reason);

  await notifyMechanic(
    transaction,
    createCancellationNotice(job, actor, reason),
    actor,
  );
  if (actor.role === "operator") {
    await notifyTeammates(transaction, actor, job, {
      type: "job_cancelled",
      heading: "Cancelled",
      action: "cancelled this job",
    });
  } else {
    await notifyOperator(
      transaction,
      createOperatorCancellationNotice(job, actor, reason),
    );
  }
}

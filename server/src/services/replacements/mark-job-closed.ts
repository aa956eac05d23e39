import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { recordAuditEvent } from "../audit/record-audit-event.ts";
import { markJobCancelled } from "../jobs/mark-job-cancelled.ts";
import { cancelAndReplaceJob } from "./cancel-and-replace-job.ts";

/** Cancels a locked job on a dispatcher's behalf. Both parties can read `reason`. */
export async function markJobClosed(
  transaction: Transaction,
  job: JobRow,
  dispatcher: Actor,
  reason: string,
  { repost = false } = {},
): Promise<void> {
  if (repost && job.nextJobId === null) {
    await cancelAndReplaceJob(transaction, job, dispatcher, reason);
  } else {
    await markJobCancelled(transaction, job, dispatcher, reason);
  }

  await recordAuditEvent(transaction, {
    dispatcherId: dispatcher.id,
    action: "close_job",
    jobId: job.id,
    reason,
  });
}

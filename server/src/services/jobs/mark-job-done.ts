import type { Actor } from "../../actor.ts";
import type { JobRow, RepairOutcome } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { restartBilling } from "../../domain/jobs/billing.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { notifyJobDone } from "./notify-job-done.ts";
import { updateJob } from "./update-job.ts";

interface Completion {
  workSummary: string;
  repairOutcome: RepairOutcome | null;
  doneAt: Date;
  /** Why a dispatcher acts in the mechanic's place. */
  dispatcherReason?: string;
}

/** The caller has locked the job and checked that the action is allowed. */
export async function markJobDone(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  { dispatcherReason, ...completion }: Completion,
): Promise<void> {
  const doneJob = await updateJob(transaction, job, {
    status: "done",
    isCompletedByDispatch: actor.role === "dispatcher",
    ...completion,
    ...restartBilling(transaction.now),
  });
  await recordJobEvent(transaction, job.id, {
    type: "done",
    actorId: actor.id,
    occurredAt: completion.doneAt,
    dispatcherReason,
  });
  await notifyJobDone(transaction, doneJob);
}

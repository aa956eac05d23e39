import type { Actor } from "../../actor.ts";
import type { JobRow, RepairOutcome } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  describePaymentStep,
  restartBilling,
} from "../../domain/jobs/billing.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import {
  isUnrepaired,
  REPAIR_OUTCOME_LABELS,
} from "../../domain/jobs/repair-outcomes.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { notifyOperator } from "./notify-participants.ts";
import { notifyBillingOfDoneJob } from "./notify-teammates.ts";
import { updateJob } from "./update-job.ts";

interface Completion {
  workSummary: string;
  repairOutcome: RepairOutcome | null;
  doneAt: Date;
  /** Why a dispatcher acts in the mechanic's place. */
  dispatcherReason?: string;
}

function formatDoneHeading(outcome: RepairOutcome | null): string {
  return isUnrepaired(outcome) ? REPAIR_OUTCOME_LABELS[outcome] : "Work done";
}

/** The caller has locked the job and checked that the action is allowed. */
export async function markJobDone(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  { dispatcherReason, ...completion }: Completion,
): Promise<void> {
  await updateJob(transaction, job, {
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
  await notifyOperator(transaction, {
    type: "job_status",
    jobId: job.id,
    title: `${formatDoneHeading(completion.repairOutcome)}: ${formatJobLabel(job)}`,
    body: describePaymentStep(job),
  });
  await notifyBillingOfDoneJob(transaction, job);
}

import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../../domain/jobs/expected-version.ts";
import { formatJobLabel } from "../../../domain/jobs/job-label.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import { proposeCalloutReduction } from "../../../services/change-requests/propose-callout-reduction.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { markJobDone } from "../../../services/jobs/mark-job-done.ts";
import { notifyMechanic } from "../../../services/jobs/notify-participants.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type { DispatchJob } from "../../../views/dispatch/jobs/schemas.ts";
import { assertNoOtherDecision } from "./assert-no-other-decision.ts";
import type { CompleteJobInput } from "./schemas.ts";

function hasSameCompletion(
  job: JobRow,
  { workSummary, repairOutcome }: CompleteJobInput,
): boolean {
  return (
    job.workSummary === workSummary &&
    (repairOutcome === undefined || job.repairOutcome === repairOutcome)
  );
}

export async function completeJob(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  input: CompleteJobInput,
): Promise<DispatchJob> {
  const { reason, workSummary, repairOutcome = null } = input;

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJob(db, jobId);
    const isRepeatedRequest = hasSameCompletion(job, input);
    if (isRepeatedRequest) {
      return;
    }

    await assertNoOtherDecision(db, jobId, dispatcher, "complete_job");
    assertJobUnchanged(job, input.expectedVersion);
    assertActionAllowed("complete", job, dispatcher, now);

    await markJobDone(transaction, job, dispatcher, {
      workSummary,
      repairOutcome,
      doneAt: now,
      dispatcherReason: reason,
    });
    if (repairOutcome === "could_not_reach") {
      await proposeCalloutReduction(transaction, jobId, dispatcher);
    }
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "complete_job",
      jobId,
      reason,
    });
    await notifyMechanic(transaction, {
      type: "job_status",
      jobId,
      title: `Marked done: ${formatJobLabel(job)}`,
      body: "Rampside dispatch marked this job done and asked the operator to pay. The logbook entry is still yours to write.",
      isActionRequired: true,
    });
  });

  return getDispatchJob(context, dispatcher, jobId);
}

import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { proposeCalloutReduction } from "../../services/change-requests/propose-callout-reduction.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { markJobDone } from "../../services/jobs/mark-job-done.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { clampDate } from "../../utils/time.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import type { ChangeJobStatusInput } from "./schemas.ts";

const TIMESTAMP_COLUMNS = {
  en_route: "enRouteAt",
  working: "workingAt",
  done: "doneAt",
} as const;

const NOTIFICATION_TEXTS = {
  en_route: {
    heading: "On the way",
    body: "Your mechanic has left for the airport.",
  },
  working: {
    heading: "Working",
    body: "Your mechanic is at the aircraft and has started work.",
  },
};

/** A change queued offline keeps the time of the tap, but the phone's clock cannot reorder the timeline. */
function getOccurrenceTime(
  job: JobRow,
  reportedTime: Date | undefined,
  now: Date,
): Date {
  const previousStepTime =
    job.pausedAt ??
    job.workingAt ??
    job.enRouteAt ??
    job.matchedAt ??
    job.createdAt;
  return clampDate(reportedTime ?? now, previousStepTime, now);
}

async function advanceJob(
  transaction: Transaction,
  job: JobRow,
  mechanic: Actor,
  status: "en_route" | "working",
  occurredAt: Date,
): Promise<void> {
  const { heading, body } = NOTIFICATION_TEXTS[status];

  await updateJob(transaction, job, {
    status,
    [TIMESTAMP_COLUMNS[status]]: occurredAt,
  });
  await recordJobEvent(transaction, job.id, {
    type: status,
    actorId: mechanic.id,
    occurredAt,
  });
  await notifyOperator(transaction, {
    type: "job_status",
    jobId: job.id,
    title: `${heading}: ${formatJobLabel(job)}`,
    body,
  });
}

export async function changeJobStatus(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: ChangeJobStatusInput,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    const isRepeatedRequest = job[TIMESTAMP_COLUMNS[input.status]] !== null;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed(`mark_${input.status}`, job, mechanic, now);

    const occurredAt = getOccurrenceTime(job, input.occurredAt, now);
    if (input.status === "done") {
      const { workSummary, repairOutcome = null } = input;
      await markJobDone(transaction, job, mechanic, {
        workSummary,
        repairOutcome,
        doneAt: occurredAt,
      });
      if (repairOutcome === "could_not_reach") {
        await proposeCalloutReduction(
          transaction,
          jobId,
          mechanic,
          input.calloutCents,
        );
      }
    } else {
      await advanceJob(transaction, job, mechanic, input.status, occurredAt);
    }
  });

  return getJob(context, mechanic, jobId);
}

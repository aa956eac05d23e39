import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { clampDate } from "../../utils/time.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { assertTransitionAllowed } from "../../domain/jobs/lifecycle.ts";
import { lockJobAsParty } from "../../services/jobs/queries.ts";
import type { ChangeJobStatusInput } from "../../domain/jobs/schemas.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { markJobDone } from "../../services/jobs/mark-job-done.ts";
import { updateJob } from "../../services/jobs/update-job.ts";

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
    job.workingAt ?? job.enRouteAt ?? job.matchedAt ?? job.createdAt;
  return clampDate(reportedTime ?? now, previousStepTime, now);
}

export async function changeJobStatus(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: ChangeJobStatusInput,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, mechanic);
    const timestampColumn = TIMESTAMP_COLUMNS[input.status];
    const isRepeatedRequest = job[timestampColumn] !== null;
    if (isRepeatedRequest) {
      return;
    }

    const occurredAt = getOccurrenceTime(
      job,
      input.occurredAt,
      transaction.now,
    );
    if (input.status === "done") {
      const { workSummary, repairOutcome = null } = input;
      return markJobDone(transaction, job, mechanic, {
        workSummary,
        repairOutcome,
        doneAt: occurredAt,
      });
    }

    assertTransitionAllowed(job, input.status, mechanic.role, transaction.now);
    await updateJob(transaction, job, {
      status: input.status,
      [timestampColumn]: occurredAt,
    });

    const { heading, body } = NOTIFICATION_TEXTS[input.status];
    await notifyUsers(transaction, [job.operatorId], {
      type: "job_status",
      jobId,
      title: `${heading}: ${formatJobLabel(job)}`,
      body,
    });
  });

  return getJob(context, mechanic, jobId);
}

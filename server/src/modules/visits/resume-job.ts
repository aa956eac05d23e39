import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { findPause } from "../../domain/jobs/pause.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { clampDate } from "../../utils/time.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function resumeJob(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  reportedTime: Date | undefined,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    const isRepeatedRequest =
      job.status === "working" && findPause(job) === null;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed("resume", job, mechanic, now);

    await updateJob(transaction, job, {
      pausedAt: null,
      returnAt: null,
      pauseNote: null,
      pauseTrackingNumber: null,
      visitCount: job.visitCount + 1,
    });
    await recordJobEvent(transaction, jobId, {
      type: "resumed",
      actorId: mechanic.id,
      occurredAt: clampDate(reportedTime ?? now, job.pausedAt ?? now, now),
    });
    await notifyOperator(transaction, {
      type: "job_status",
      jobId,
      title: `Work resumed: ${formatJobLabel(job)}`,
      body: "Your mechanic is back at the aircraft.",
    });
  });

  return getJob(context, mechanic, jobId);
}

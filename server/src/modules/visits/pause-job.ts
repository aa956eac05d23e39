import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { assertReturnInRange, findPause } from "../../domain/jobs/pause.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { clampDate } from "../../utils/time.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import type { PauseJobInput } from "./schemas.ts";

async function notifyReturnTime(
  transaction: Transaction,
  job: JobRow,
  returnAt: Date,
): Promise<void> {
  const airport = await getAirport(transaction.db, job.airportIcao);

  await notifyOperator(transaction, {
    type: "job_status",
    jobId: job.id,
    title: `Waiting for parts: ${formatJobLabel(job)}`,
    body: `Your mechanic is back ${formatAirportTime(returnAt, airport, "dayTime")}.`,
  });
}

/** Starts a pause or edits the current one. Only a new return time is an event. */
export async function pauseJob(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: PauseJobInput,
): Promise<Job> {
  const { returnAt, note, trackingNumber } = input;

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    assertActionAllowed("pause", job, mechanic, now);

    const pause = findPause(job);
    const hasNewReturnTime = pause?.returnAt.getTime() !== returnAt.getTime();
    const isRepeatedRequest =
      !hasNewReturnTime &&
      pause.note === note &&
      pause.trackingNumber === trackingNumber;
    if (isRepeatedRequest) {
      return;
    }

    const occurredAt = clampDate(
      input.occurredAt ?? now,
      job.pausedAt ?? job.workingAt ?? now,
      now,
    );
    await updateJob(transaction, job, {
      pausedAt: pause?.pausedAt ?? occurredAt,
      returnAt,
      pauseNote: note,
      pauseTrackingNumber: trackingNumber,
    });

    if (hasNewReturnTime) {
      assertReturnInRange(returnAt, occurredAt);
      await recordJobEvent(transaction, jobId, {
        type: pause ? "return_changed" : "paused",
        actorId: mechanic.id,
        occurredAt,
        returnAt: returnAt.toISOString(),
      });
      await notifyReturnTime(transaction, job, returnAt);
    }
  });

  return getJob(context, mechanic, jobId);
}

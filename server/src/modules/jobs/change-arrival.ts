import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { assertArrivalInRange } from "../../domain/jobs/arrival.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

async function notifyArrivalChanged(
  transaction: Transaction,
  job: JobRow,
  etaAt: Date,
): Promise<void> {
  const airport = await getAirport(transaction.db, job.airportIcao);

  await notifyOperator(transaction, {
    type: "arrival_changed",
    jobId: job.id,
    title: `New arrival time: ${formatJobLabel(job)}`,
    body: `Your mechanic is now due ${formatAirportTime(etaAt, airport, "dayTime")}.`,
  });
}

export async function changeArrival(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  etaAt: Date,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    const isRepeatedRequest = job.etaAt?.getTime() === etaAt.getTime();
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed("change_arrival", job, mechanic, now);
    assertArrivalInRange(etaAt, job, now);

    await updateJob(transaction, job, {
      etaAt,
      firstEtaAt: job.firstEtaAt ?? etaAt,
      arrivalPromptedAt: null,
    });
    await recordJobEvent(transaction, jobId, {
      type: "arrival_changed",
      actorId: mechanic.id,
      etaAt: etaAt.toISOString(),
    });
    await notifyArrivalChanged(transaction, job, etaAt);
  });

  return getJob(context, mechanic, jobId);
}

import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import {
  assertActionAllowed,
  assertJobPosted,
} from "../../domain/jobs/allowed-actions.ts";
import { assertArrivalInRange } from "../../domain/jobs/arrival.ts";
import { assertJobUnchanged } from "../../domain/jobs/expected-version.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { LIMITS } from "../../limits.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { assertWithinAogLimit } from "../../services/jobs/aog-limit.ts";
import {
  assignMechanic,
  type MatchedJob,
} from "../../services/jobs/assign-mechanic.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { getUser } from "../../services/users/get-user.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import type { AcceptJobInput } from "./schemas.ts";

/** Throws the reason why the assignment matched no row, unless the mechanic had already won the job. */
async function assertAlreadyAssigned(
  { db, now }: Transaction,
  jobId: string,
  mechanic: Actor,
  expectedVersion: number | undefined,
): Promise<void> {
  const job = await getJobState(db, jobId);
  if (job.mechanicId === mechanic.id && job.status !== "cancelled") {
    return;
  }

  await assertEligible(db, jobId, mechanic.id);
  assertJobPosted(job, now);
  assertJobUnchanged(job, expectedVersion);
  assertActionAllowed("accept", job, mechanic, now);
  throw new Error(
    `job ${jobId} allows accept, but was not assigned to mechanic ${mechanic.id}`,
  );
}

async function notifyJobAccepted(
  transaction: Transaction,
  job: MatchedJob,
  mechanic: Actor,
): Promise<void> {
  const { displayName } = await getUser(transaction.db, mechanic.id);

  await notifyOperator(transaction, {
    type: "job_matched",
    jobId: job.id,
    sourceUserId: mechanic.id,
    title: `Matched: ${formatJobLabel(job)}`,
    body: `${displayName} accepted your job.`,
  });
}

export async function acceptJob(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  { expectedVersion, etaAt }: AcceptJobInput,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockMechanicProfile(transaction.db, mechanic.id);

    const job =
      profile &&
      (await assignMechanic(transaction, {
        jobId,
        mode: "budget",
        profile,
        expectedVersion,
        etaAt,
      }));
    if (!job) {
      return assertAlreadyAssigned(
        transaction,
        jobId,
        mechanic,
        expectedVersion,
      );
    }

    if (etaAt) {
      assertArrivalInRange(etaAt, job, transaction.now);
    }
    await assertWithinAogLimit(
      transaction.db,
      job,
      mechanic.id,
      `You already have ${LIMITS.maxWaitingAogJobs} AOG jobs waiting. Start work on one before you take another.`,
    );

    await recordJobEvent(transaction, jobId, {
      type: "matched",
      actorId: mechanic.id,
    });
    await notifyJobAccepted(transaction, job, mechanic);
  });

  return getJob(context, mechanic, jobId);
}

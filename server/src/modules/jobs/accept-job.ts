import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { assertOpenToCandidate } from "../../domain/jobs/job-access.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { checkEligibility, getJobRow } from "../../services/jobs/queries.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { assignMechanic } from "../../services/jobs/assign-mechanic.ts";

/** Throws the reason why the assignment matched no row, unless the mechanic had already won the job. */
async function assertAlreadyAssigned(
  { db, now }: Transaction,
  jobId: string,
  mechanicId: string,
): Promise<void> {
  const job = await getJobRow(db, jobId);
  if (job.mechanicId === mechanicId && job.status !== "cancelled") {
    return;
  }

  assertOpenToCandidate(
    job,
    await checkEligibility(db, jobId, mechanicId),
    now,
  );

  // The mechanic became eligible only after the assignment was attempted.
  if (job.mode === "budget") {
    throw createNotFoundError("Job");
  }

  throw createConflictError(
    "wrong_hiring_mode",
    "This job takes quotes",
    `job ${jobId} has mode ${job.mode}, expected budget`,
  );
}

export async function acceptJob(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const job = await assignMechanic(transaction, {
      jobId,
      mechanicId: mechanic.id,
      mode: "budget",
    });
    if (!job) {
      return assertAlreadyAssigned(transaction, jobId, mechanic.id);
    }

    await notifyUsers(transaction, [job.operatorId], {
      type: "job_matched",
      jobId,
      sourceUserId: mechanic.id,
      title: `Matched: ${formatJobLabel(job)}`,
      body: `${job.mechanicName} accepted your job.`,
    });
  });

  return getJob(context, mechanic, jobId);
}

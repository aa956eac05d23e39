import { and, eq, exists, gt, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { lockMechanicProfile } from "../mechanics/queries.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../mechanics/tables.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { getUser } from "../users/queries.ts";
import { assertOpenToCandidate } from "./job-access.ts";
import { formatJobLabel } from "./job-label.ts";
import { createMatchChanges } from "./match-changes.ts";
import { checkEligibility, getJobRow, isEligibleForJob } from "./queries.ts";
import { jobs, type JobRow } from "./tables.ts";
import { getJob } from "./view/get-job.ts";
import type { Job } from "./view/job-schema.ts";
import { publishJobChange } from "./writes/publish-job-change.ts";

/** One conditional update decides the race: only the first mechanic finds the job still posted. */
async function claimJob(
  { db, now }: Transaction,
  jobId: string,
  profile: MechanicProfileRow,
): Promise<JobRow | undefined> {
  const eligibleProfile = db
    .select({ userId: mechanicProfiles.userId })
    .from(mechanicProfiles)
    .where(and(eq(mechanicProfiles.userId, profile.userId), isEligibleForJob));

  const [job] = await db
    .update(jobs)
    .set({
      ...createMatchChanges(profile, now),
      version: sql`${jobs.version} + 1`,
    })
    .where(
      and(
        eq(jobs.id, jobId),
        eq(jobs.status, "posted"),
        eq(jobs.mode, "budget"),
        gt(jobs.expiresAt, now),
        exists(eligibleProfile),
      ),
    )
    .returning();

  return job;
}

/** Throws the reason why the claim matched no row, unless the mechanic had already won the job. */
async function assertRepeatedAcceptance(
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
    const profile = await lockMechanicProfile(transaction.db, mechanic.id);
    if (!profile) {
      throw createNotFoundError("Job");
    }

    const job = await claimJob(transaction, jobId, profile);
    if (!job) {
      return assertRepeatedAcceptance(transaction, jobId, mechanic.id);
    }

    const { displayName } = await getUser(transaction.db, mechanic.id);
    await publishJobChange(transaction, job, { includeCandidates: true });
    await notifyUsers(transaction, [job.operatorId], {
      type: "job_matched",
      jobId,
      sourceUserId: mechanic.id,
      title: `Matched: ${formatJobLabel(job)}`,
      body: `${displayName} accepted your job.`,
    });
  });

  return getJob(context, mechanic, jobId);
}

import { and, eq, exists, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedUpdate } from "../../db/prepared-query.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { lockMechanicProfile } from "../mechanics/queries.ts";
import { mechanicProfiles } from "../mechanics/tables.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { users } from "../users/tables.ts";
import { assertOpenToCandidate } from "./job-access.ts";
import { formatJobLabel } from "./job-label.ts";
import { createMatchChanges } from "./match-changes.ts";
import {
  checkEligibility,
  getJobRow,
  isEligibleForJob,
  isUnexpired,
} from "./queries.ts";
import { jobs } from "./tables.ts";
import { getJob } from "./view/get-job.ts";
import type { Job } from "./view/job-schema.ts";
import { publishJobChange } from "./writes/publish-job-change.ts";

/** One conditional update decides the race: only the first mechanic finds the job still posted. */
const claimJobQuery = definePreparedUpdate("claim_job", (db, assignments) => {
  const eligibleProfile = db
    .select({ userId: mechanicProfiles.userId })
    .from(mechanicProfiles)
    .where(
      and(
        eq(mechanicProfiles.userId, sql.placeholder("mechanicId")),
        isEligibleForJob,
      ),
    );

  return db
    .update(jobs)
    .set({ ...assignments, version: sql`${jobs.version} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, sql.placeholder("mechanicId")),
        eq(jobs.id, sql.placeholder("jobId")),
        eq(jobs.status, "posted"),
        eq(jobs.mode, "budget"),
        isUnexpired,
        exists(eligibleProfile),
      ),
    )
    .returning({
      id: jobs.id,
      status: jobs.status,
      version: jobs.version,
      expiresAt: jobs.expiresAt,
      operatorId: jobs.operatorId,
      mechanicId: jobs.mechanicId,
      tailNumber: jobs.tailNumber,
      airportCode: jobs.airportCode,
      mechanicName: users.displayName,
    });
});

/** Throws the reason why the claim matched no row, unless the mechanic had already won the job. */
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
    const { db, now } = transaction;

    const profile = await lockMechanicProfile(db, mechanic.id);
    if (!profile) {
      throw createNotFoundError("Job");
    }

    const changes = createMatchChanges(profile, now);
    const [job] = await claimJobQuery(db, changes).execute({
      jobId,
      now,
      ...changes,
    });
    if (!job) {
      return assertAlreadyAssigned(transaction, jobId, mechanic.id);
    }

    await publishJobChange(transaction, job, { includeCandidates: true });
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

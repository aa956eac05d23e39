import { and, eq, exists, sql } from "drizzle-orm";
import { packColumns } from "../../db/packed-columns.ts";
import { definePreparedUpdate } from "../../db/prepared-query.ts";
import type { Transaction } from "../../db/transaction.ts";
import { LEVEL_TERMS, LEVELS } from "../../domain/mechanics/levels.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { users } from "../../db/schema/users.ts";
import { isEligibleForJob, isJobPosted } from "./queries.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { jobChangeSelection, publishJobChange } from "./publish-job-change.ts";
import type { JobChanges } from "./update-job.ts";

interface Assignment {
  jobId: string;
  mechanicId: string;
  /** A job with another hiring mode is not assigned. */
  mode: JobRow["mode"];
}

interface AssignedJob extends Pick<
  JobRow,
  "operatorId" | "tailNumber" | "airportCode"
> {
  mechanicName: string;
}

const feePercentCases = LEVELS.map(
  (level) => sql`when ${level} then ${LEVEL_TERMS[level].feePercent}`,
);
const feePercent =
  sql`case ${mechanicProfiles.level} ${sql.join(feePercentCases, sql` `)} end`.inlineParams();

const hasMechanicId = eq(
  mechanicProfiles.userId,
  sql.placeholder("mechanicId"),
);

const assignMechanicQuery = definePreparedUpdate(
  "assign_mechanic",
  (db, assignments) => {
    // The condition locks the profile before the job is locked, which serializes the match with suspension and deletion.
    const eligibleProfile = db
      .select({ userId: mechanicProfiles.userId })
      .from(mechanicProfiles)
      .where(and(hasMechanicId, isEligibleForJob))
      .for("no key update");

    return db
      .update(jobs)
      .set({
        ...assignments,
        status: "matched",
        version: sql`${jobs.version} + 1`,
        matchedAt: sql`${sql.placeholder("now")}`,
        mechanicId: mechanicProfiles.userId,
        mechanicLegalName: mechanicProfiles.legalName,
        mechanicCertNumber: mechanicProfiles.certNumber,
        feePercent,
      })
      .from(mechanicProfiles)
      .innerJoin(users, eq(users.id, mechanicProfiles.userId))
      .where(
        and(
          hasMechanicId,
          eq(jobs.id, sql.placeholder("jobId")),
          eq(jobs.mode, sql.placeholder("mode")),
          isJobPosted(),
          exists(eligibleProfile),
        ),
      )
      .returning({
        job: packColumns({
          ...jobChangeSelection,
          operatorId: jobs.operatorId,
          tailNumber: jobs.tailNumber,
          airportCode: jobs.airportCode,
          mechanicName: users.displayName,
        }),
      });
  },
);

/**
 * Matches a posted job with an eligible mechanic and writes `changes`, or returns undefined. One
 * conditional update decides a race: only the first mechanic finds the job still posted.
 */
export async function assignMechanic(
  { db, now, emitAfterCommit }: Transaction,
  assignment: Assignment,
  changes: JobChanges = {},
): Promise<AssignedJob | undefined> {
  const [row] = await assignMechanicQuery(db, changes).execute({
    now,
    includeCandidates: true,
    ...assignment,
    ...changes,
  });
  if (row) {
    publishJobChange(emitAfterCommit, row.job, now);
  }

  return row?.job;
}

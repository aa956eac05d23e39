import {
  and,
  eq,
  gt,
  sql,
  type Placeholder,
  type SQL,
  type SQLWrapper,
} from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import {
  isWithinLatitudeBand,
  type SqlPosition,
} from "../../domain/airports/distance.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { basePosition, isMechanicEligible } from "../mechanics/eligibility.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { isJobParty } from "../../domain/jobs/job-access.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";

export const jobPosition: SqlPosition = {
  lat: jobs.airportLat,
  lng: jobs.airportLng,
};

/** A condition on a query that joins `jobs` and `mechanicProfiles`. */
export const isEligibleForJob = isMechanicEligible(
  jobPosition,
  jobs.requiredQualifications,
);

/** Execute its query with `now`. */
export const isUnexpired = sql`${jobs.expiresAt} > ${sql.placeholder("now")}`;

/** The SQL counterpart of `getEffectiveStatus` returning "posted". `now` defaults to a placeholder. */
export function isJobPosted(
  now: Date | Placeholder = sql.placeholder("now"),
): SQL {
  // A literal status lets a prepared statement use the partial indexes on posted jobs.
  return sql`(${jobs.status} = 'posted' and ${gt(jobs.expiresAt, now)})`;
}

/** The posted jobs for which the joined `mechanicProfiles` row is eligible. Execute its query with `now`. */
export const isAvailableToMechanic = and(
  isJobPosted(),
  isWithinLatitudeBand(jobPosition, basePosition, mechanicProfiles.radiusNm),
  isEligibleForJob,
);

/** The id of the job's operator or mechanic, whichever is not `partyId`. */
export function selectOtherPartyId(partyId: SQLWrapper): SQL {
  return sql`case when ${jobs.operatorId} = ${partyId} then ${jobs.mechanicId} else ${jobs.operatorId} end`;
}

const hasJobId = eq(jobs.id, sql.placeholder("jobId"));

const jobQuery = definePreparedQuery((db) =>
  db.select().from(jobs).where(hasJobId).prepare("get_job_row"),
);

const lockJobQuery = definePreparedQuery((db) =>
  db
    .select({ job: jobs, mechanicStatus: mechanicProfiles.status })
    .from(jobs)
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, jobs.mechanicId))
    .where(hasJobId)
    .for("no key update", { of: jobs })
    .prepare("lock_job"),
);

const eligibilityQuery = definePreparedQuery((db) =>
  db
    .select({ jobId: jobs.id })
    .from(jobs)
    .innerJoin(
      mechanicProfiles,
      eq(mechanicProfiles.userId, sql.placeholder("mechanicId")),
    )
    .where(and(hasJobId, isEligibleForJob))
    .prepare("check_job_eligibility"),
);

export async function getJobRow(db: Database, jobId: string): Promise<JobRow> {
  const [job] = await jobQuery(db).execute({ jobId });
  if (!job) {
    throw createNotFoundError("Job");
  }

  return job;
}

/** Locks the job with no access check. For dispatchers, tasks and candidate mechanics. */
export async function lockJob(db: Database, jobId: string): Promise<JobRow> {
  const [row] = await lockJobQuery(db).execute({ jobId });
  if (!row) {
    throw createNotFoundError("Job");
  }

  return row.job;
}

/** Locks the job, or throws 404 unless `actor` is its operator or its approved mechanic. */
export async function lockJobAsParty(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<JobRow> {
  const [row] = await lockJobQuery(db).execute({ jobId });
  if (!row || !isJobParty(row.job, row.mechanicStatus, actor)) {
    throw createNotFoundError("Job");
  }

  return row.job;
}

export async function checkEligibility(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const rows = await eligibilityQuery(db).execute({ jobId, mechanicId });
  return rows.length > 0;
}

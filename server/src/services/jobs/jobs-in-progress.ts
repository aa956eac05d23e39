import { and, eq, inArray, or, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { IN_PROGRESS_STATUSES } from "../../domain/jobs/lifecycle.ts";

// A prepared statement can use the partial indexes on status only when the values are literals.
export const isJobInProgress = inArray(
  jobs.status,
  IN_PROGRESS_STATUSES,
).inlineParams();

export function hasJobParty(userId: string): SQL | undefined {
  return or(eq(jobs.operatorId, userId), eq(jobs.mechanicId, userId));
}

function selectJobsInProgress(db: Database, userId: string) {
  return db
    .select()
    .from(jobs)
    .where(and(hasJobParty(userId), isJobInProgress))
    .orderBy(jobs.createdAt, jobs.id);
}

/** The jobs from matched to done whose operator or mechanic is `userId`, oldest first. */
export function listJobsInProgress(
  db: Database,
  userId: string,
): Promise<JobRow[]> {
  return selectJobsInProgress(db, userId);
}

export function lockJobsInProgress(
  db: Database,
  userId: string,
): Promise<JobRow[]> {
  return selectJobsInProgress(db, userId).for("no key update");
}

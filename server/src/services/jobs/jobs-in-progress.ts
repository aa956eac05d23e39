import { and, eq, or, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { hasActiveStatus, isJobInProgress } from "./job-conditions.ts";

/** The id by which a job refers to the actor's side. A user's id can equal that of an account that they have left. */
export function getPartyId({ id, role, accountId }: Actor): string | null {
  return role === "operator" ? accountId : id;
}

export function hasJobParty(partyId: string): SQL | undefined {
  return or(eq(jobs.operatorId, partyId), eq(jobs.mechanicId, partyId));
}

function selectJobsInProgress(db: Database, partyId: string) {
  return db
    .select()
    .from(jobs)
    .where(and(hasJobParty(partyId), isJobInProgress))
    .orderBy(jobs.createdAt, jobs.id);
}

/** The jobs from matched to done whose operator or mechanic is `partyId`, oldest first. */
export function listJobsInProgress(
  db: Database,
  partyId: string,
): Promise<JobRow[]> {
  return selectJobsInProgress(db, partyId);
}

export function lockJobsInProgress(
  db: Database,
  partyId: string,
): Promise<JobRow[]> {
  return selectJobsInProgress(db, partyId).for("no key update");
}

/** Also locks the account's posted jobs. */
export async function lockActiveAccountJobs(
  db: Database,
  accountId: string,
): Promise<JobRow[]> {
  const activeJobsQuery = db
    .select()
    .from(jobs)
    .where(and(eq(jobs.operatorId, accountId), hasActiveStatus))
    .orderBy(jobs.id)
    .for("no key update");

  // A statement that waited for a cancellation does not see the replacement that it posted.
  await activeJobsQuery.execute();
  return activeJobsQuery.execute();
}

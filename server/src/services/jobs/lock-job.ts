import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import type { Actor } from "../../actor.ts";
import { getJobAsParty, getJobState } from "./get-job-state.ts";

/** A statement of its own, because one that waits for a lock reads other tables as they were before the wait. */
async function acquireJobLock(db: Database, jobId: string): Promise<void> {
  await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(eq(jobs.id, jobId))
    .for("no key update");
}

/** Locks the job with no access check. For dispatchers, tasks and candidate mechanics. */
export async function lockJob(db: Database, jobId: string): Promise<JobState> {
  await acquireJobLock(db, jobId);
  return getJobState(db, jobId);
}

/** Locks the job, or throws 404 unless `actor` is a participant. */
export async function lockJobAsParty(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<JobState> {
  await acquireJobLock(db, jobId);
  return getJobAsParty(db, jobId, actor);
}

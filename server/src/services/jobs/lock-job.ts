import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import type { Actor } from "../../actor.ts";
import { getJobAsParty, getJobState } from "./get-job-state.ts";

/** A statement of its own, because one that waits for a lock reads other tables as they were before the wait. */
const lockJobQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({ id: jobs.id })
      .from(jobs)
      .where(eq(jobs.id, placeholder("jobId")))
      .for("no key update")
      .prepare("lock_job"),
);

/** Locks the job with no access check. For dispatchers, tasks and candidate mechanics. */
export async function lockJob(db: Database, jobId: string): Promise<JobState> {
  await lockJobQuery(db).execute({ jobId });
  return getJobState(db, jobId);
}

/** Locks the job, or throws 404 unless `actor` is a participant. */
export async function lockJobAsParty(
  db: Database,
  jobId: string,
  actor: Actor,
): Promise<JobState> {
  await lockJobQuery(db).execute({ jobId });
  return getJobAsParty(db, jobId, actor);
}

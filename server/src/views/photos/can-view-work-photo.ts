import { eq, inArray, sql } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";

/** A photo of a change request or a logbook entry is for the participants of its job. */
export async function canViewWorkPhoto(
  db: Database,
  viewer: Actor,
  key: string,
): Promise<boolean> {
  const jobIds = union(
    db.select({ id: jobs.id }).from(jobs).where(eq(jobs.logbookPhotoKey, key)),
    db
      .select({ id: changeRequests.jobId })
      .from(changeRequests)
      // The first condition selects the partial index.
      .where(
        sql`${changeRequests.photoKeys} <> '{}' and ${changeRequests.photoKeys} @> array[${key}::uuid]`,
      ),
  );
  const photoJobs = await db
    .select(jobStateSelection)
    .from(jobs)
    .where(inArray(jobs.id, jobIds));

  return photoJobs.some((job) => isJobParticipant(job, viewer));
}

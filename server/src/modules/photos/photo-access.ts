import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Actor } from "../../actor.ts";
import { isJobParty } from "../../domain/jobs/job-access.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { messages } from "../../db/schema/messages.ts";
import type { PhotoRow } from "../../db/schema/photos.ts";

const isViewerProfile = eq(
  mechanicProfiles.userId,
  sql.placeholder("viewerId"),
);

// A reposted job shares its photos with the original. The first condition selects the partial index.
const jobsByJobPhotoQuery = definePreparedQuery((db) =>
  db
    .select({
      job: jobs,
      viewerStatus: mechanicProfiles.status,
      isEligible: isEligibleForJob,
    })
    .from(jobs)
    .innerJoin(mechanicProfiles, isViewerProfile)
    .where(
      sql`${jobs.photoKeys} <> '{}' and ${jobs.photoKeys} @> array[${sql.placeholder("key")}::uuid]`,
    )
    .prepare("find_jobs_by_job_photo"),
);

const jobsByMessagePhotoQuery = definePreparedQuery((db) =>
  db
    .select({ job: jobs, viewerStatus: mechanicProfiles.status })
    .from(messages)
    .innerJoin(jobs, eq(jobs.id, messages.jobId))
    .leftJoin(mechanicProfiles, isViewerProfile)
    .where(eq(messages.photoKey, sql.placeholder("key")))
    .prepare("find_jobs_by_message_photo"),
);

export async function canViewPhoto(
  { db, clock }: ServerContext,
  viewer: Actor,
  photo: PhotoRow,
): Promise<boolean> {
  if (photo.uploaderId === viewer.id) {
    return true;
  }

  const parameters = { key: photo.key, viewerId: viewer.id };

  switch (photo.purpose) {
    case null:
      return false;

    case "profile":
      return true;

    case "identity":
      return viewer.role === "dispatcher";

    case "message": {
      const rows = await jobsByMessagePhotoQuery(db).execute(parameters);
      return rows.some(({ job, viewerStatus }) =>
        isJobParty(job, viewerStatus, viewer),
      );
    }

    case "job": {
      if (viewer.role === "dispatcher") {
        return true;
      }

      const rows = await jobsByJobPhotoQuery(db).execute(parameters);
      return rows.some(
        ({ job, viewerStatus, isEligible }) =>
          isJobParty(job, viewerStatus, viewer) ||
          (isEligible && getEffectiveStatus(job, clock.now()) === "posted"),
      );
    }
  }
}

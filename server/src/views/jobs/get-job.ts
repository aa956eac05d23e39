import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { assertJobPosted } from "../../domain/jobs/allowed-actions.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { createNotFoundError } from "../../errors.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { createJobView } from "./create-job-view.ts";
import type { Job } from "./job-schema.ts";
import {
  getViewerParameters,
  prepareJobViewQuery,
  type JobViewParameters,
  type JobViewRow,
} from "./select-job-views.ts";

const jobViewQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<JobViewParameters & { jobId: string }>,
  ) => prepareJobViewQuery(db, "get_job", eq(jobs.id, placeholder("jobId"))),
);

/** Checks no access. */
export async function getJobViewRow(
  db: Database,
  viewer: Actor,
  jobId: string,
): Promise<JobViewRow> {
  const [row] = await jobViewQuery(db).execute({
    jobId,
    ...getViewerParameters(viewer),
    rowLimit: 1,
  });
  if (!row) {
    throw createNotFoundError("Job");
  }

  return row;
}

/** Visible to its parties, to dispatchers and, while it is posted, to eligible mechanics. */
export async function getJob(
  { db, clock }: ServerContext,
  viewer: Actor,
  jobId: string,
): Promise<Job> {
  const now = clock.now();
  const row = await getJobViewRow(db, viewer, jobId);

  if (viewer.role !== "dispatcher" && !isJobParticipant(row.job, viewer)) {
    await assertEligible(db, jobId, viewer.id);
    assertJobPosted(row.job, now);
  }

  return createJobView(row, viewer, now);
}

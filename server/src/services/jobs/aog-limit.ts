import { and, eq, inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { BEFORE_ARRIVAL_STATUSES } from "../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";

/**
 * Call it after assigning `job`, with the mechanic's profile still locked. Its 409, whose title is
 * `refusalTitle`, rolls the assignment back.
 */
export async function assertWithinAogLimit(
  db: Database,
  job: Pick<JobRow, "urgency">,
  mechanicId: string,
  refusalTitle: string,
): Promise<void> {
  if (job.urgency !== "aog_now") {
    return;
  }

  const jobCount = await db.$count(
    jobs,
    and(
      eq(jobs.mechanicId, mechanicId),
      eq(jobs.urgency, "aog_now"),
      inArray(jobs.status, BEFORE_ARRIVAL_STATUSES),
    ),
  );
  if (jobCount > LIMITS.maxWaitingAogJobs) {
    throw createConflictError(
      "too_many_aog_jobs",
      refusalTitle,
      `mechanic ${mechanicId} would hold ${jobCount} waiting AOG jobs, maxWaitingAogJobs is ${LIMITS.maxWaitingAogJobs}`,
    );
  }
}

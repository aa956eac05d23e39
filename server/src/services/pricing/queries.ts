import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { isJobParty } from "../../domain/jobs/job-access.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { users } from "../../db/schema/users.ts";
import type { PriceRates } from "../../domain/pricing/calculate-price.ts";

export interface JobWithRates {
  job: JobRow;
  rates: PriceRates;
}

const jobWithRatesQuery = definePreparedQuery((db) =>
  db
    .select({
      job: jobs,
      operator: { firstJobPaid: users.firstJobPaid },
      mechanicStatus: mechanicProfiles.status,
    })
    .from(jobs)
    .innerJoin(users, eq(users.id, jobs.operatorId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, jobs.mechanicId))
    .where(eq(jobs.id, sql.placeholder("jobId")))
    .prepare("get_job_with_rates"),
);

/** Throws 404 unless `viewer` is a party to the job or a dispatcher. */
export async function getJobWithRates(
  db: Database,
  jobId: string,
  viewer: Actor,
): Promise<JobWithRates> {
  const [row] = await jobWithRatesQuery(db).execute({ jobId });
  const isVisible =
    row !== undefined &&
    (viewer.role === "dispatcher" ||
      isJobParty(row.job, row.mechanicStatus, viewer));
  if (!isVisible) {
    throw createNotFoundError("Job");
  }

  return { job: row.job, rates: getPriceRates(row.job, row.operator) };
}

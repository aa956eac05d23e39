import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import type { PriceRates } from "../../domain/pricing/calculate-price.ts";
import { getOperatorAccount } from "../accounts/operator-account.ts";
import { getJobAsParty, getJobState } from "../jobs/get-job-state.ts";

export interface JobWithRates {
  job: JobRow;
  rates: PriceRates;
}

/** Throws 404 unless `viewer` is a participant of the job or a dispatcher. */
export async function getJobWithRates(
  db: Database,
  jobId: string,
  viewer: Actor,
): Promise<JobWithRates> {
  const job =
    viewer.role === "dispatcher"
      ? await getJobState(db, jobId)
      : await getJobAsParty(db, jobId, viewer);

  return {
    job,
    rates: getPriceRates(job, await getOperatorAccount(db, job.operatorId)),
  };
}

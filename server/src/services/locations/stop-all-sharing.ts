import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { updateJob } from "../jobs/update-job.ts";
import { deleteJobLocation } from "../jobs/job-location.ts";
import { jobLocations } from "../../db/schema/locations.ts";

/** Switches sharing off, and erases the position, on every job of the mechanic. */
export async function stopAllSharing(
  transaction: Transaction,
  mechanicId: string,
): Promise<void> {
  const rows = await transaction.db
    .select({ job: jobs })
    .from(jobs)
    .innerJoin(jobLocations, eq(jobLocations.jobId, jobs.id))
    .where(and(eq(jobs.mechanicId, mechanicId), eq(jobs.status, "en_route")))
    .orderBy(jobs.id)
    .for("no key update", { of: jobs });

  for (const { job } of rows) {
    await deleteJobLocation(transaction.db, job.id);
    await updateJob(transaction, job);
  }
}

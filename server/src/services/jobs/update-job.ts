import { eq } from "drizzle-orm";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { haveTermsChanged } from "../../domain/jobs/expected-version.ts";
import { deleteJobLocation } from "./job-location.ts";
import { publishJobChange } from "./publish-job-change.ts";

export type JobChanges = Partial<
  Omit<JobRow, "id" | "version" | "statusVersion" | "termsVersion">
>;

/**
 * Writes `changes` to a job that the caller has locked, increments its version and emits `job:status`.
 * Pass no changes when only a related row, such as a quote, has changed. Set `hasTermsChanged` if that
 * row makes an earlier `expectedVersion` stale.
 */
export async function updateJob(
  transaction: Transaction,
  job: JobRow,
  changes: JobChanges = {},
  { hasTermsChanged = false } = {},
): Promise<JobRow> {
  const { db } = transaction;
  const version = job.version + 1;
  const changedJob = { ...job, ...changes };
  const hasNewStatus = changedJob.status !== job.status;
  const hasNewTerms = hasTermsChanged || haveTermsChanged(job, changedJob);
  const versions = {
    version,
    statusVersion: hasNewStatus ? version : job.statusVersion,
    termsVersion: hasNewTerms ? version : job.termsVersion,
  };

  await db
    .update(jobs)
    .set({ ...changes, ...versions })
    .where(eq(jobs.id, job.id));
  if (hasNewStatus && job.status === "en_route") {
    await deleteJobLocation(db, job.id);
  }

  const updatedJob = { ...changedJob, ...versions };
  await publishJobChange(transaction, updatedJob, {
    includeCandidates: job.status === "posted" && (hasNewStatus || hasNewTerms),
  });
  return updatedJob;
}

import { eq } from "drizzle-orm";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { deleteJobLocation } from "./job-location.ts";
import { publishJobChange } from "./publish-job-change.ts";

export type JobChanges = Partial<Omit<JobRow, "id" | "version">>;

/**
 * Writes `changes` to a job that the caller has locked, increments its version and emits `job:status`.
 * Pass no changes when only a related row, such as a quote, has changed.
 */
export async function updateJob(
  transaction: Transaction,
  job: JobRow,
  changes: JobChanges = {},
): Promise<JobRow> {
  const values = { ...changes, version: job.version + 1 };
  const updatedJob = { ...job, ...values };
  const hasStatusChanged = updatedJob.status !== job.status;
  const hasBudgetChanged = updatedJob.budgetCents !== job.budgetCents;

  await transaction.db.update(jobs).set(values).where(eq(jobs.id, job.id));
  if (hasStatusChanged && job.status === "en_route") {
    await deleteJobLocation(transaction.db, job.id);
  }

  await publishJobChange(transaction, updatedJob, {
    includeCandidates:
      job.status === "posted" && (hasStatusChanged || hasBudgetChanged),
  });
  return updatedJob;
}

import { eq } from "drizzle-orm";
import type { Transaction } from "../../../db/transaction.ts";
import { jobLocations } from "../../locations/tables.ts";
import { jobs, type JobRow } from "../tables.ts";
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
  await transaction.db.update(jobs).set(values).where(eq(jobs.id, job.id));

  const updatedJob = { ...job, ...values };
  const hasStatusChanged = updatedJob.status !== job.status;

  if (hasStatusChanged && job.status === "en_route") {
    await transaction.db
      .delete(jobLocations)
      .where(eq(jobLocations.jobId, job.id));
  }

  const hasBudgetChanged = updatedJob.budgetCents !== job.budgetCents;
  await publishJobChange(transaction, updatedJob, {
    includeCandidates:
      job.status === "posted" && (hasStatusChanged || hasBudgetChanged),
  });
  return updatedJob;
}

import { eq, sql } from "drizzle-orm";
import { definePreparedUpdate } from "../../../db/prepared-query.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { deleteJobLocation } from "../../locations/queries.ts";
import { jobs, type JobRow } from "../tables.ts";
import { publishJobChange } from "./publish-job-change.ts";

export type JobChanges = Partial<Omit<JobRow, "id" | "version">>;

const updateJobQuery = definePreparedUpdate("update_job", (db, assignments) =>
  db
    .update(jobs)
    .set(assignments)
    .where(eq(jobs.id, sql.placeholder("jobId"))),
);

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
  await updateJobQuery(transaction.db, values).execute({
    jobId: job.id,
    ...values,
  });

  const updatedJob = { ...job, ...values };
  const hasStatusChanged = updatedJob.status !== job.status;

  if (hasStatusChanged && job.status === "en_route") {
    await deleteJobLocation(transaction.db, job.id);
  }

  const hasBudgetChanged = updatedJob.budgetCents !== job.budgetCents;
  await publishJobChange(transaction, updatedJob, {
    includeCandidates:
      job.status === "posted" && (hasStatusChanged || hasBudgetChanged),
  });
  return updatedJob;
}

import { eq, sql } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedUpdate } from "../../db/prepared-query.ts";
import type { Transaction } from "../../db/transaction.ts";
import { deleteJobLocation } from "../locations/queries.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import { jobChangeSelection, publishJobChange } from "./publish-job-change.ts";

export type JobChanges = Partial<Omit<JobRow, "id" | "version">>;

const updateJobQuery = definePreparedUpdate("update_job", (db, assignments) =>
  db
    .update(jobs)
    .set(assignments)
    .where(eq(jobs.id, sql.placeholder("jobId")))
    .returning(jobChangeSelection),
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
  const { db, now, emitAfterCommit } = transaction;
  const values = { ...changes, version: job.version + 1 };
  const updatedJob = { ...job, ...values };
  const hasStatusChanged = updatedJob.status !== job.status;
  const hasBudgetChanged = updatedJob.budgetCents !== job.budgetCents;

  const rows = await updateJobQuery(db, values).execute({
    jobId: job.id,
    includeCandidates:
      job.status === "posted" && (hasStatusChanged || hasBudgetChanged),
    ...values,
  });
  publishJobChange(emitAfterCommit, getFirstRow(rows), now);

  if (hasStatusChanged && job.status === "en_route") {
    await deleteJobLocation(db, job.id);
  }

  return updatedJob;
}

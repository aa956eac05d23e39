import type { JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { updateJob, type JobChanges } from "../jobs/update-job.ts";
import { enqueueAlertRound } from "./enqueue-alert-round.ts";

/** Writes `changes` to a locked, posted job and alerts its eligible mechanics again. */
export async function startAlertRound(
  transaction: Transaction,
  job: JobRow,
  changes: JobChanges = {},
): Promise<void> {
  const updatedJob = await updateJob(transaction, job, {
    ...changes,
    alertRound: job.alertRound + 1,
    alertedBudgetCents: { ...job, ...changes }.budgetCents,
  });
  await enqueueAlertRound(transaction.db, updatedJob);
}

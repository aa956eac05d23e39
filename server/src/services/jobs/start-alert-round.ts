import type { Transaction } from "../../db/transaction.ts";
import { enqueueAlertRound } from "../alerts/enqueue-alert-round.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob, type JobChanges } from "./update-job.ts";

/** Writes `changes` to a locked, posted job and alerts its eligible mechanics again. */
export async function startAlertRound(
  transaction: Transaction,
  job: JobRow,
  changes: JobChanges = {},
): Promise<void> {
  await updateJob(transaction, job, {
    ...changes,
    alertRound: job.alertRound + 1,
  });
  await enqueueAlertRound(transaction.db, job.id);
}

import type { Transaction } from "../../db/transaction.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { assertTransitionAllowed } from "../../domain/jobs/lifecycle.ts";
import type { JobRow, RepairOutcome } from "../../db/schema/jobs.ts";
import { updateJob } from "./update-job.ts";

interface Completion {
  workSummary: string;
  repairOutcome: RepairOutcome | null;
  doneAt: Date;
}

export async function markJobDone(
  transaction: Transaction,
  job: JobRow,
  actor: Actor,
  completion: Completion,
): Promise<void> {
  assertTransitionAllowed(job, "done", actor.role, transaction.now);

  await updateJob(transaction, job, { status: "done", ...completion });
  await notifyUsers(transaction, [job.operatorId], {
    type: "job_status",
    jobId: job.id,
    title: `Work done: ${formatJobLabel(job)}`,
    body: "Read the work summary and pay.",
  });
}

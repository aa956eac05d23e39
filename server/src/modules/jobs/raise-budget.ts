import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { isAlertedRaise } from "../../domain/jobs/alert-rounds.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { createFieldError } from "../../errors.ts";
import { startAlertRound } from "../../services/alerts/start-alert-round.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { formatCentsCompact } from "../../utils/format.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function raiseBudget(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  budgetCents: number,
): Promise<Job> {
  // A raise can alert every eligible mechanic, as a new job does.
  await context.rateLimiter.consumeQuota("budgetRaisesPerUser", operator.id);

  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, operator);
    const isRepeatedRequest = job.budgetCents === budgetCents;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed("raise_budget", job, operator, transaction.now);
    if (job.budgetCents !== null && budgetCents < job.budgetCents) {
      throw createFieldError(
        "budgetCents",
        `Enter more than the current ${formatCentsCompact(job.budgetCents)}`,
      );
    }

    if (isAlertedRaise(job, budgetCents)) {
      await startAlertRound(transaction, job, { budgetCents });
    } else {
      await updateJob(transaction, job, { budgetCents });
    }
  });

  return getJob(context, operator, jobId);
}

import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError, createFieldError } from "../../errors.ts";
import { formatCentsCompact } from "../../utils/format.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { assertJobPosted } from "../../domain/jobs/job-access.ts";
import { lockJobAsParty } from "../../services/jobs/queries.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { startAlertRound } from "../../services/jobs/start-alert-round.ts";

export async function raiseBudget(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  budgetCents: number,
): Promise<Job> {
  // Each raise alerts every eligible mechanic, as a new job does.
  await context.rateLimiter.consumeQuota("budgetRaisesPerUser", operator.id);

  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, operator);
    const isRepeatedRequest = job.budgetCents === budgetCents;
    if (isRepeatedRequest) {
      return;
    }

    assertJobPosted(job, transaction.now);
    if (job.budgetCents === null) {
      throw createConflictError(
        "wrong_hiring_mode",
        "A job that is open for quotes has no budget",
      );
    }
    if (budgetCents < job.budgetCents) {
      throw createFieldError(
        "budgetCents",
        `Enter more than the current ${formatCentsCompact(job.budgetCents)}`,
      );
    }

    await startAlertRound(transaction, job, { budgetCents });
  });

  return getJob(context, operator, jobId);
}

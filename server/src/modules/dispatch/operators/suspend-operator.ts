import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { getEffectiveStatus } from "../../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../../errors.ts";
import { lockExistingAccount } from "../../../services/accounts/operator-account.ts";
import { lockActiveAccountJobs } from "../../../services/jobs/jobs-in-progress.ts";
import { recordCancellation } from "../../../services/jobs/mark-job-cancelled.ts";
import { createExcerpt } from "../../../utils/format.ts";
import { getDispatchOperator } from "../../../views/dispatch/operators/get-dispatch-operator.ts";
import type { DispatchOperator } from "../../../views/dispatch/operators/schemas.ts";
import { recordAccountDecision } from "./record-account-decision.ts";

/** The account's notice of its suspension covers these jobs. */
async function cancelPostedJobs(
  transaction: Transaction,
  dispatcher: Actor,
  accountId: string,
): Promise<void> {
  const activeJobs = await lockActiveAccountJobs(transaction.db, accountId);
  const postedJobs = activeJobs.filter(
    (job) => getEffectiveStatus(job, transaction.now) === "posted",
  );

  for (const job of postedJobs) {
    await recordCancellation(
      transaction,
      job,
      dispatcher,
      "The account cannot hire for now.",
    );
  }
}

export async function suspendOperator(
  context: ServerContext,
  dispatcher: Actor,
  accountId: string,
  reason: string,
): Promise<DispatchOperator> {
  await runInTransaction(context, async (transaction) => {
    const { suspendReason } = await lockExistingAccount(
      transaction.db,
      accountId,
    );
    const isRepeatedRequest = suspendReason === reason;
    if (isRepeatedRequest) {
      return;
    }
    if (suspendReason !== null) {
      throw createConflictError(
        "account_suspended",
        `This account is already suspended: ${createExcerpt(suspendReason)}`,
        `account ${accountId} is already suspended`,
      );
    }

    await recordAccountDecision(transaction, dispatcher, accountId, {
      action: "suspend_operator",
      reason,
    });
    await cancelPostedJobs(transaction, dispatcher, accountId);
  });

  return getDispatchOperator(context, accountId);
}

import { and, eq, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { REFUND_FAILURE_TEXT } from "../../domain/payments/payment-failures.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { MAX_BATCH_SIZE } from "../../services/payments/process-batch.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import {
  getReconciliationCutoff,
  reconcileOperations,
} from "../../services/payments/reconciliation.ts";
import { refunds, type RefundRow } from "../../db/schema/payments.ts";
import { settleRefund } from "./settle-refund.ts";

/** The dispatcher's request has ended, so a failure is reported by notification. */
async function settleUnconfirmedRefund(
  transaction: Transaction,
  refund: RefundRow,
  result: ProcessorResult,
): Promise<void> {
  const wasPending = await settleRefund(transaction, refund, result);

  if (wasPending && result.outcome !== "succeeded") {
    const { jobId } = await getPayment(transaction.db, refund.paymentId);
    const job = await getJobState(transaction.db, jobId);
    await notifyUsers(transaction, [refund.dispatcherId], {
      type: "refund",
      jobId,
      title: `Refund failed: ${formatJobLabel(job)}`,
      body: REFUND_FAILURE_TEXT,
      isActionRequired: true,
    });
  }
}

export async function reconcileRefunds(context: ServerContext): Promise<void> {
  const pendingRefunds = await context.db
    .select()
    .from(refunds)
    .where(
      and(
        eq(refunds.status, "pending"),
        lte(refunds.createdAt, getReconciliationCutoff(context)),
      ),
    )
    .orderBy(refunds.createdAt)
    .limit(MAX_BATCH_SIZE);

  await reconcileOperations(context, pendingRefunds, settleUnconfirmedRefund);
}

import { and, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { PAYMENT_FAILURES } from "../../domain/payments/payment-failures.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { MAX_BATCH_SIZE } from "../../services/payments/process-batch.ts";
import { isPaymentPending } from "../../services/payments/payment-rows.ts";
import {
  getReconciliationCutoff,
  reconcileOperations,
} from "../../services/payments/reconciliation.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";
import { settlePayment } from "./settle-payment.ts";

/** The operator's request has ended, so a failure is reported by notification. */
async function settleUnconfirmedPayment(
  transaction: Transaction,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<void> {
  const wasPending = await settlePayment(transaction, payment, result);

  if (wasPending && result.outcome !== "succeeded") {
    const job = await getJobState(transaction.db, payment.jobId);
    await notifyOperator(transaction, {
      type: "payment_failed",
      jobId: job.id,
      title: `Payment failed: ${formatJobLabel(job)}`,
      body: PAYMENT_FAILURES[result.outcome].title,
    });
  }
}

export async function reconcilePayments(context: ServerContext): Promise<void> {
  const pendingPayments = await context.db
    .select()
    .from(payments)
    .where(
      and(
        isPaymentPending,
        lte(payments.createdAt, getReconciliationCutoff(context)),
      ),
    )
    .orderBy(payments.createdAt)
    .limit(MAX_BATCH_SIZE);

  await reconcileOperations(context, pendingPayments, settleUnconfirmedPayment);
}

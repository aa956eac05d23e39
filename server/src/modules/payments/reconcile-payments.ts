import { and, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import { getJobRow } from "../jobs/queries.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { PAYMENT_FAILURES } from "./payment-failures.ts";
import type { ProcessorResult } from "./payment-processor.ts";
import { MAX_BATCH_SIZE } from "./process-batch.ts";
import { isPaymentPending } from "./queries.ts";
import {
  getReconciliationCutoff,
  reconcileOperations,
} from "./reconciliation.ts";
import { payments, type PaymentRow } from "./tables.ts";
import { settlePayment } from "./writes/settle-payment.ts";

/** The operator's request has ended, so a failure is reported by notification. */
async function settleUnconfirmedPayment(
  transaction: Transaction,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<void> {
  const wasPending = await settlePayment(transaction, payment, result);

  if (wasPending && result.outcome !== "succeeded") {
    const job = await getJobRow(transaction.db, payment.jobId);
    await notifyUsers(transaction, [payment.operatorId], {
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

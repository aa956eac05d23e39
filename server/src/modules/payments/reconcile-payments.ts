import { and, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { PAYMENT_FAILURES } from "../../domain/payments/payment-failures.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { isPaymentPending } from "../../services/payments/payment-rows.ts";
import {
  MAX_BATCH_SIZE,
  processBatch,
} from "../../services/payments/process-batch.ts";
import { getReconciliationCutoff } from "../../services/payments/reconciliation.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/time.ts";
import type { ChargeResult } from "../../vendors/payment-processor.ts";
import { settlePayment } from "./settle-payment.ts";

/** A pending charge blocks the account's other payments, so the cardholder's time to confirm it is limited. */
export const CONFIRMATION_TIMEOUT_MS = HOUR_MS;

/** The operator's request has ended, so a failure is reported by notification. */
async function settleUnconfirmedPayment(
  transaction: Transaction,
  pendingPayment: PaymentRow,
  result: ChargeResult,
): Promise<void> {
  const payment = await settlePayment(transaction, pendingPayment, result);

  if (payment?.failureReason && !payment.isAutomatic) {
    const job = await getJobState(transaction.db, payment.jobId);
    await notifyOperator(transaction, {
      type: "payment_failed",
      jobId: job.id,
      title: `Payment failed: ${formatJobLabel(job)}`,
      body: PAYMENT_FAILURES[payment.failureReason].title,
    });
  }
}

/** Applies the processor's current result, and cancels a charge whose confirmation has timed out. */
export async function reconcilePayment(
  context: ServerContext,
  payment: PaymentRow,
): Promise<void> {
  const processor = getPaymentProcessor(context);
  const hasTimedOut =
    payment.confirmationUrl !== null &&
    addMilliseconds(payment.createdAt, CONFIRMATION_TIMEOUT_MS) <=
      context.clock.now();

  const result = await awaitProcessorResult(
    context,
    `reconciliation of ${payment.id}`,
    hasTimedOut
      ? processor.cancelCharge(payment.id)
      : processor.findOrVoidOperation(payment.id),
  );
  if (result) {
    await runInTransaction(context, (transaction) =>
      settleUnconfirmedPayment(transaction, payment, result),
    );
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

  await processBatch(context, pendingPayments, (payment) =>
    reconcilePayment(context, payment),
  );
}

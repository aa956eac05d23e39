import { and, eq } from "drizzle-orm";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { recalculateLevel } from "../../services/mechanics/recalculate-level.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import { getRefundableAmounts } from "../../services/payments/refund-rows.ts";
import { deductRefundShare } from "../../services/payouts/record-earnings.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { notifyRefund } from "./notify-refund.ts";

/** Returns false if the refund is no longer pending. */
async function storeRefundResult(
  { db }: Transaction,
  refundId: string,
  result: ProcessorResult,
): Promise<boolean> {
  const { rowCount } = await db
    .update(refunds)
    .set(
      result.outcome === "succeeded"
        ? { status: "refunded", processorOrderId: result.orderId }
        : { status: "failed" },
    )
    .where(and(eq(refunds.id, refundId), eq(refunds.status, "pending")));
  return rowCount === 1;
}

async function markPaymentRefunded(
  { db }: Transaction,
  paymentId: string,
): Promise<void> {
  await db
    .update(payments)
    .set({ status: "refunded" })
    .where(eq(payments.id, paymentId));
}

async function applyRefund(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
  refund: RefundRow,
): Promise<void> {
  const refundable = await getRefundableAmounts(transaction.db, payment);
  if (refundable.amountCents === 0) {
    await markPaymentRefunded(transaction, payment.id);
    await recalculateLevel(transaction, payment.mechanicId);
  }

  const deductedCents = await deductRefundShare(transaction, job.id, refund);
  await updateJob(transaction, job, {}, { hasTermsChanged: true });
  await notifyRefund(transaction, job, { payment, refund, deductedCents });
}

/** Applies the processor's result to a pending refund. Returns false if it was already settled. */
export async function settleRefund(
  transaction: Transaction,
  refund: RefundRow,
  result: ProcessorResult,
): Promise<boolean> {
  const { db } = transaction;
  const payment = await getPayment(db, refund.paymentId);
  await lockMechanicProfile(db, payment.mechanicId);
  const job = await lockJob(db, payment.jobId);

  const wasPending = await storeRefundResult(transaction, refund.id, result);
  if (!wasPending) {
    return false;
  }

  await recordJobEvent(transaction, job.id, {
    type: result.outcome === "succeeded" ? "refunded" : "refund_failed",
    actorId: null,
    refundId: refund.id,
  });
  if (result.outcome === "succeeded") {
    await applyRefund(transaction, job, payment, refund);
  }
  return true;
}

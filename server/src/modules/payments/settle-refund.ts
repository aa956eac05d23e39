import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { formatCents } from "../../utils/format.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { reverseEarning } from "../../services/payouts/reverse-earning.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import {
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from "../../db/schema/payments.ts";

async function markPaymentRefunded(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  await transaction.db
    .update(payments)
    .set({ status: "refunded" })
    .where(eq(payments.id, payment.id));
  await updateJob(transaction, job);

  const title = `Refunded: ${formatJobLabel(job)}`;
  await notifyOperator(transaction, {
    type: "refund",
    jobId: job.id,
    title,
    body: `${formatCents(payment.totalCents)} is going back to your ${payment.cardBrand} ending ${payment.cardLast4}.`,
  });

  const isReversed = await reverseEarning(transaction, payment.id);
  if (isReversed) {
    await notifyUsers(transaction, [payment.mechanicId], {
      type: "refund",
      jobId: job.id,
      title,
      body: `Rampside dispatch refunded this job, so ${formatCents(payment.mechanicNetCents)} was removed from your earnings.`,
    });
  }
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

  const { rowCount } = await db
    .update(refunds)
    .set(
      result.outcome === "succeeded"
        ? { status: "refunded", processorOrderId: result.orderId }
        : { status: "failed" },
    )
    .where(and(eq(refunds.id, refund.id), eq(refunds.status, "pending")));
  if (rowCount === 0) {
    return false;
  }

  await recordJobEvent(transaction, job.id, {
    type: result.outcome === "succeeded" ? "refunded" : "refund_failed",
    actorId: null,
    refundId: refund.id,
  });
  if (result.outcome === "succeeded") {
    await markPaymentRefunded(transaction, job, payment);
  }
  return true;
}

import { and, eq } from "drizzle-orm";
import {
  operatorAccounts,
  type OperatorAccountRow,
} from "../../db/schema/accounts.ts";
import type { Transaction } from "../../db/transaction.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { formatCents } from "../../utils/format.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { recalculateLevel } from "../../services/mechanics/recalculate-level.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { formatPayoutDate } from "../../domain/payouts/payout-dates.ts";
import { creditPaymentNet } from "../../services/payouts/record-earnings.ts";
import { scheduleHeldEarnings } from "../../services/payouts/schedule-earnings.ts";
import { getDiscountPercent } from "../../domain/pricing/calculate-price.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { isPaymentPending } from "../../services/payments/payment-rows.ts";
import {
  nextInvoiceNumber,
  payments,
  type PaymentRow,
} from "../../db/schema/payments.ts";

async function markJobPaid(
  transaction: Transaction,
  job: JobRow,
  operator: OperatorAccountRow,
): Promise<void> {
  // An operator has one pending payment, so `firstJobPaid` is as it was when the amounts were frozen.
  await updateJob(transaction, job, {
    status: "paid",
    paidAt: transaction.now,
    discountPercent: getDiscountPercent(operator),
  });
  await transaction.db
    .update(operatorAccounts)
    .set({ firstJobPaid: true })
    .where(eq(operatorAccounts.id, operator.id));
}

async function creditMechanic(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  const { mechanicId, mechanicNetCents } = payment;
  await creditPaymentNet(transaction, payment);
  const payoutDate = await scheduleHeldEarnings(transaction, mechanicId);

  const nextStep = payoutDate
    ? `It will be paid out on ${formatPayoutDate(payoutDate)}.`
    : "Set up payouts to receive it.";
  // A suspended mechanic is no participant of the job, but is still paid.
  await notifyUsers(transaction, [mechanicId], {
    type: "job_paid",
    jobId: job.id,
    title: `Paid: ${formatJobLabel(job)}`,
    body: `You earned ${formatCents(mechanicNetCents)}. ${nextStep}`,
  });
}

/** Returns false if the payment is no longer pending. */
async function storePaymentResult(
  { db, now }: Transaction,
  paymentId: string,
  result: ProcessorResult,
): Promise<boolean> {
  const { rowCount } = await db
    .update(payments)
    .set(
      result.outcome === "succeeded"
        ? {
            status: "captured",
            processorOrderId: result.orderId,
            capturedAt: now,
            invoiceNumber: nextInvoiceNumber,
          }
        : { status: "failed", failureReason: result.outcome },
    )
    .where(and(eq(payments.id, paymentId), isPaymentPending));
  return rowCount === 1;
}

/** Applies the processor's result to a pending payment. Returns false if it was already settled. */
export async function settlePayment(
  transaction: Transaction,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<boolean> {
  const { db } = transaction;
  const operator = await lockOperatorAccount(db, payment.operatorId);
  await lockMechanicProfile(db, payment.mechanicId);
  const job = await lockJob(db, payment.jobId);

  const wasPending = await storePaymentResult(transaction, payment.id, result);
  if (!wasPending) {
    return false;
  }

  await recordJobEvent(transaction, job.id, {
    type: result.outcome === "succeeded" ? "paid" : "payment_failed",
    actorId: null,
    paymentId: payment.id,
  });
  if (result.outcome === "succeeded") {
    await markJobPaid(transaction, job, operator);
    await recalculateLevel(transaction, payment.mechanicId);
    await creditMechanic(transaction, job, payment);
    await enqueueTasks(db, "send_receipt", [{ paymentId: payment.id }]);
  } else {
    await updateJob(transaction, job);
  }
  return true;
}

import { eq } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";
import { getFirstRow } from "../../db/database.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  nextInvoiceNumber,
  payments,
  type PaymentRow,
} from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { isDeclinedAutomaticCharge } from "../../domain/payments/payment-failures.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import type {
  ChargeResult,
  ProcessorResult,
} from "../../vendors/payment-processor.ts";
import { findSavedCard } from "../../services/payments/saved-cards.ts";
import { completePayment } from "./complete-payment.ts";
import {
  notifyChargeDeclined,
  notifyConfirmationNeeded,
} from "./notify-charge.ts";

function getSettledColumns(
  payment: PaymentRow,
  result: ProcessorResult,
  now: Date,
): PgUpdateSetSource<typeof payments> {
  if (result.outcome === "succeeded") {
    return {
      status: "captured",
      processorOrderId: result.orderId,
      capturedAt: now,
      invoiceNumber: nextInvoiceNumber,
    };
  }

  const isUnconfirmed =
    result.outcome === "voided" && payment.confirmationUrl !== null;
  return {
    status: "failed",
    failureReason: isUnconfirmed ? "unconfirmed" : result.outcome,
  };
}

async function storeFinalResult(
  { db, now }: Transaction,
  payment: PaymentRow,
  result: ProcessorResult,
): Promise<PaymentRow> {
  const rows = await db
    .update(payments)
    .set({
      ...getSettledColumns(payment, result, now),
      cardToken: null,
      confirmationUrl: null,
    })
    .where(eq(payments.id, payment.id))
    .returning();
  return getFirstRow(rows);
}

async function storeConfirmationUrl(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
  confirmationUrl: string | null,
): Promise<void> {
  if (confirmationUrl === payment.confirmationUrl) {
    return;
  }

  await transaction.db
    .update(payments)
    .set({ confirmationUrl })
    .where(eq(payments.id, payment.id));
  await updateJob(transaction, job);
  if (payment.isAutomatic && payment.confirmationUrl === null) {
    await notifyConfirmationNeeded(transaction, job, payment);
  }
}

/** A card that was saved while the charge was pending has not been tried, so the next run charges it. */
async function applyFailure(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
  chargedCardToken: string | null,
): Promise<void> {
  const savedCard = await findSavedCard(transaction.db, job.operatorId);
  const isCardUnchanged = savedCard?.cardToken === chargedCardToken;

  if (isDeclinedAutomaticCharge(payment) && isCardUnchanged) {
    await updateJob(transaction, job, { chargeDeclinedAt: transaction.now });
    await notifyChargeDeclined(transaction, job, payment);
  } else {
    await updateJob(transaction, job);
  }
}

/** Applies the processor's result to a pending payment. Returns the payment if this call settled it. */
export async function settlePayment(
  transaction: Transaction,
  { id, operatorId, mechanicId, jobId }: PaymentRow,
  result: ChargeResult,
): Promise<PaymentRow | undefined> {
  const { db } = transaction;
  await lockOperatorAccount(db, operatorId);
  await lockMechanicProfile(db, mechanicId);
  const job = await lockJob(db, jobId);

  const pendingPayment = await getPayment(db, id);
  if (pendingPayment.status !== "pending") {
    return undefined;
  }
  if (result.outcome === "pending") {
    await storeConfirmationUrl(
      transaction,
      job,
      pendingPayment,
      result.confirmationUrl,
    );
    return undefined;
  }

  const payment = await storeFinalResult(transaction, pendingPayment, result);
  await recordJobEvent(transaction, jobId, {
    type: payment.status === "captured" ? "paid" : "payment_failed",
    actorId: null,
    paymentId: id,
  });
  if (payment.status === "captured") {
    await completePayment(transaction, job, payment);
  } else {
    await applyFailure(transaction, job, payment, pendingPayment.cardToken);
  }
  return payment;
}

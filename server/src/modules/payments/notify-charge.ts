import type { JobRow } from "../../db/schema/jobs.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { formatCardName } from "../../domain/payments/payment-method.ts";
import {
  notifyMechanic,
  notifyOperator,
} from "../../services/jobs/notify-participants.ts";
import { formatCents } from "../../utils/format.ts";

export function notifyConfirmationNeeded(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  return notifyOperator(transaction, {
    type: "charge_notice",
    jobId: job.id,
    title: `Confirm your payment: ${formatJobLabel(job)}`,
    body: `Your bank asks you to confirm the ${formatCents(payment.totalCents)} charge to your ${formatCardName(payment)}.`,
  });
}

export async function notifyChargeDeclined(
  transaction: Transaction,
  job: JobRow,
  payment: PaymentRow,
): Promise<void> {
  const notice = {
    type: "charge_declined",
    jobId: job.id,
    title: `Card declined: ${formatJobLabel(job)}`,
  } as const;

  await notifyOperator(transaction, {
    ...notice,
    body: `${formatCents(payment.totalCents)} could not be charged to your ${formatCardName(payment)}. Pay with another card, or replace the card on file.`,
  });
  await notifyMechanic(transaction, {
    ...notice,
    body: "The operator's card on file could not be charged. We asked them to pay another way, and dispatch can see it.",
  });
}

import type { JobRow } from "../../db/schema/jobs.ts";
import type { PaymentRow, RefundRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { formatCardName } from "../../domain/payments/payment-method.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { formatCents } from "../../utils/format.ts";

interface RefundOutcome {
  payment: PaymentRow;
  refund: RefundRow;
  deductedCents: number;
}

function describeRefundToMechanic({
  refund,
  deductedCents,
}: RefundOutcome): string {
  const refundText = `Rampside dispatch refunded ${formatCents(refund.amountCents)} to the operator`;

  return deductedCents === refund.mechanicShareCents
    ? `${refundText}, so ${formatCents(deductedCents)} was removed from your earnings.`
    : `${refundText}. Your payout has already left, so Rampside covers your share.`;
}

export async function notifyRefund(
  transaction: Transaction,
  job: JobRow,
  outcome: RefundOutcome,
): Promise<void> {
  const { payment, refund } = outcome;
  const label =
    refund.amountCents === payment.totalCents ? "Refunded" : "Refund";
  const title = `${label}: ${formatJobLabel(job)}`;

  await notifyOperator(transaction, {
    type: "refund",
    jobId: job.id,
    title,
    body: `${formatCents(refund.amountCents)} is going back to your ${formatCardName(payment)}.`,
  });
  // A suspended mechanic is no participant of the job, but still has earnings.
  await notifyUsers(transaction, [payment.mechanicId], {
    type: "refund",
    jobId: job.id,
    title,
    body: describeRefundToMechanic(outcome),
  });
}

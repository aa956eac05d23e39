import { and, eq } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { formatCents } from "../../utils/format.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import { payments } from "../../db/schema/payments.ts";
import { formatPayoutDate } from "../../domain/payouts/payout-dates.ts";
import {
  isPayoutScheduled,
  lockPayeeProfile,
} from "../../services/payouts/unsent-earnings.ts";
import { payouts, type PayoutRow } from "../../db/schema/payouts.ts";
import { scheduleEarnings } from "../../services/payouts/schedule-earnings.ts";

const FAILURE_TEXTS = {
  declined: "Check your payout account.",
  voided: "The problem was on our side, and your money is safe.",
};

/** Applies the processor's result to a payout that is being sent. Does nothing if it was already settled. */
export async function settlePayout(
  transaction: Transaction,
  payout: PayoutRow,
  result: ProcessorResult,
): Promise<void> {
  const profile = await lockPayeeProfile(transaction.db, payout.mechanicId);

  const { rowCount } = await transaction.db
    .update(payouts)
    .set(
      result.outcome === "succeeded"
        ? { status: "sent", processorOrderId: result.orderId }
        : { status: "failed" },
    )
    .where(and(eq(payouts.id, payout.id), isPayoutScheduled));
  if (rowCount === 0) {
    return;
  }

  const amount = formatCents(payout.amountCents);
  if (result.outcome === "succeeded") {
    await notifyUsers(transaction, [payout.mechanicId], {
      type: "payout",
      jobId: null,
      title: `Payout sent: ${amount}`,
      body: "It is on its way to your bank account.",
    });
    return;
  }

  const nextDate = await scheduleEarnings(
    transaction,
    profile,
    eq(payments.payoutId, payout.id),
  );
  await notifyUsers(transaction, [payout.mechanicId], {
    type: "payout",
    jobId: null,
    title: `Payout failed: ${amount}`,
    body: `${FAILURE_TEXTS[result.outcome]} We will try again on ${formatPayoutDate(nextDate)}.`,
  });
}

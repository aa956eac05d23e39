import { and, eq } from "drizzle-orm";
import { payouts, type PayoutRow } from "../../db/schema/payouts.ts";
import type { Transaction } from "../../db/transaction.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { isPayoutScheduled } from "../../services/payouts/unsent-earnings.ts";
import { formatCents } from "../../utils/format.ts";
import type { ProcessorResult } from "../../vendors/payment-processor.ts";
import {
  rescheduleFailedPayout,
  resolvePayoutFailures,
} from "./payout-failures.ts";

/** Returns false if the payout is no longer being sent. */
async function storePayoutResult(
  { db }: Transaction,
  payoutId: string,
  result: ProcessorResult,
): Promise<boolean> {
  const { rowCount } = await db
    .update(payouts)
    .set(
      result.outcome === "succeeded"
        ? { status: "sent", processorOrderId: result.orderId }
        : { status: "failed", failureReason: result.outcome },
    )
    .where(and(eq(payouts.id, payoutId), isPayoutScheduled));
  return rowCount === 1;
}

function notifyPayoutSent(
  transaction: Transaction,
  payout: PayoutRow,
): Promise<void> {
  return notifyUsers(transaction, [payout.mechanicId], {
    type: "payout",
    jobId: null,
    title: `Payout sent: ${formatCents(payout.amountCents)}`,
    body: "It is on its way to your bank account.",
  });
}

/** Applies the processor's result to a payout that is being sent. Does nothing if it was already settled. */
export async function settlePayout(
  transaction: Transaction,
  payout: PayoutRow,
  result: ProcessorResult,
): Promise<void> {
  await lockMechanicProfile(transaction.db, payout.mechanicId);

  const wasSending = await storePayoutResult(transaction, payout.id, result);
  if (!wasSending) {
    return;
  }

  if (result.outcome === "succeeded") {
    await resolvePayoutFailures(transaction, payout.mechanicId);
    await notifyPayoutSent(transaction, payout);
  } else {
    await rescheduleFailedPayout(transaction, payout, result.outcome);
  }
}

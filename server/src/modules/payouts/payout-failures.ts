import { and, eq, isNull } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { refunds, type RefundRow } from "../../db/schema/payments.ts";
import {
  payouts,
  type PayoutFailureReason,
  type PayoutRow,
} from "../../db/schema/payouts.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatPayoutDate } from "../../domain/payouts/payout-dates.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { deductRefundShare } from "../../services/payouts/record-earnings.ts";
import {
  releasePayoutEntries,
  scheduleHeldEarnings,
} from "../../services/payouts/schedule-earnings.ts";
import { getUser } from "../../services/users/get-user.ts";
import { notifyDispatchers } from "../../services/users/notify-dispatchers.ts";
import { formatCents } from "../../utils/format.ts";

const FAILURE_TEXTS: Record<PayoutFailureReason, string> = {
  declined: "Check your payout account.",
  voided: "The problem was on our side, and your money is safe.",
  returned: "Your bank sent it back. Check your payout account.",
};

const debits = alias(earningEntries, "debits");

/** The refunds of the payout's jobs that have no debit, because they succeeded after sending had started. */
function listUndeductedRefunds(
  db: Database,
  payoutId: string,
): Promise<{ jobId: string; refund: RefundRow }[]> {
  return db
    .select({ jobId: earningEntries.jobId, refund: refunds })
    .from(earningEntries)
    .innerJoin(refunds, eq(refunds.paymentId, earningEntries.paymentId))
    .leftJoin(debits, eq(debits.refundId, refunds.id))
    .where(
      and(
        eq(earningEntries.payoutId, payoutId),
        isNull(earningEntries.refundId),
        eq(refunds.status, "refunded"),
        isNull(debits.id),
      ),
    );
}

function notifyPayoutUndeliverable(
  transaction: Transaction,
  payout: PayoutRow,
  owedCents: number,
): Promise<void> {
  return notifyDispatchers(transaction, {
    type: "job_attention",
    jobId: null,
    title: `Payout failed: ${formatCents(payout.amountCents)}`,
    body: `Its mechanic has deleted their account and is still owed ${formatCents(owedCents)}. Settle it with the payment processor, under reference ${payout.processorOrderId ?? payout.id}.`,
  });
}

/**
 * Moves a failed payout's earnings to the next payout, less the shares of the refunds made meanwhile.
 * If the mechanic has deleted their account, they stay held and dispatchers are told.
 * The caller has locked the mechanic's profile.
 */
export async function rescheduleFailedPayout(
  transaction: Transaction,
  payout: PayoutRow,
  failureReason: PayoutFailureReason,
): Promise<void> {
  const lateRefunds = await listUndeductedRefunds(transaction.db, payout.id);
  await releasePayoutEntries(transaction, payout.id);

  let deductedCents = 0;
  for (const { jobId, refund } of lateRefunds) {
    deductedCents += await deductRefundShare(transaction, jobId, refund);
  }

  const mechanic = await getUser(transaction.db, payout.mechanicId);
  if (mechanic.deletedAt !== null) {
    return notifyPayoutUndeliverable(
      transaction,
      payout,
      payout.amountCents - deductedCents,
    );
  }

  const nextDate = await scheduleHeldEarnings(transaction, payout.mechanicId);
  const sentences = [
    FAILURE_TEXTS[failureReason],
    deductedCents > 0 &&
      `Your ${formatCents(deductedCents)} share of a refund was removed from it.`,
    nextDate && `We will try again on ${formatPayoutDate(nextDate)}.`,
  ];
  await notifyUsers(transaction, [payout.mechanicId], {
    type: "payout",
    jobId: null,
    title: `Payout failed: ${formatCents(payout.amountCents)}`,
    body: sentences.filter(Boolean).join(" "),
    isActionRequired: true,
  });
}

/** Stops Earnings from reporting the mechanic's earlier failures. */
export async function resolvePayoutFailures(
  { db, now }: Transaction,
  mechanicId: string,
): Promise<void> {
  await db
    .update(payouts)
    .set({ failureResolvedAt: now })
    .where(
      and(
        eq(payouts.mechanicId, mechanicId),
        eq(payouts.status, "failed"),
        isNull(payouts.failureResolvedAt),
      ),
    );
}

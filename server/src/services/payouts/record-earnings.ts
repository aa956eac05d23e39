import { earningEntries } from "../../db/schema/earnings.ts";
import type { PaymentRow, RefundRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { recalculatePayout } from "./schedule-earnings.ts";
import { findUnsentCredit } from "./unsent-earnings.ts";

/** Adds a captured payment's net to the ledger, as held funds unless it was paid directly. The caller has locked the mechanic's profile. */
export async function creditPaymentNet(
  { db, now }: Transaction,
  payment: PaymentRow,
): Promise<void> {
  await db.insert(earningEntries).values({
    mechanicId: payment.mechanicId,
    jobId: payment.jobId,
    paymentId: payment.id,
    amountCents: payment.mechanicNetCents,
    isPaidDirectly: payment.method === "direct",
    createdAt: now,
  });
}

/**
 * Takes the mechanic's share of `refund` from the job's unsent earnings, and returns the cents taken.
 * That is 0 once sending has started. The caller has locked the mechanic's profile.
 */
export async function deductRefundShare(
  transaction: Transaction,
  jobId: string,
  refund: RefundRow,
): Promise<number> {
  const { db, now } = transaction;
  const credit = await findUnsentCredit(db, jobId);
  if (!credit || refund.mechanicShareCents === 0) {
    return 0;
  }

  await db.insert(earningEntries).values({
    ...credit,
    jobId,
    paymentId: refund.paymentId,
    refundId: refund.id,
    amountCents: -refund.mechanicShareCents,
    createdAt: now,
  });
  if (credit.payoutId !== null) {
    await recalculatePayout(transaction, credit.payoutId);
  }
  return refund.mechanicShareCents;
}

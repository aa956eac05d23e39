import { eq } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { payments } from "../../db/schema/payments.ts";
import { payouts } from "../../db/schema/payouts.ts";

/**
 * Removes a refunded payment's net from its payout. Returns false if sending has started, in which
 * case the platform bears the net. The caller has locked the mechanic's profile.
 */
export async function reverseEarning(
  { db }: Transaction,
  paymentId: string,
): Promise<boolean> {
  const { netCents, payout } = getFirstRow(
    await db
      .select({ netCents: payments.mechanicNetCents, payout: payouts })
      .from(payments)
      .leftJoin(payouts, eq(payouts.id, payments.payoutId))
      .where(eq(payments.id, paymentId)),
  );
  if (payout === null) {
    return true;
  }
  if (payout.sendingStartedAt !== null) {
    return false;
  }

  await db
    .update(payments)
    .set({ payoutId: null })
    .where(eq(payments.id, paymentId));

  const remainingCents = payout.amountCents - netCents;
  if (remainingCents === 0) {
    await db.delete(payouts).where(eq(payouts.id, payout.id));
  } else {
    await db
      .update(payouts)
      .set({ amountCents: remainingCents })
      .where(eq(payouts.id, payout.id));
  }
  return true;
}

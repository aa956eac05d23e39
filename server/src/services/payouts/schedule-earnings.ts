import { and, eq, isNull, sql, sum, type SQL } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { lockMechanicProfile } from "../mechanics/lock-profile.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { payments } from "../../db/schema/payments.ts";
import { getNextPayoutDate } from "../../domain/payouts/payout-dates.ts";
import { isEarningHeld } from "./unsent-earnings.ts";
import { payouts } from "../../db/schema/payouts.ts";

/**
 * Moves the mechanic's payments that match `paymentCondition` into the payout for the next date,
 * and returns that date. The caller has locked `profile`, and at least one payment matches.
 */
export async function scheduleEarnings(
  { db, now }: Transaction,
  profile: MechanicProfileRow,
  paymentCondition: SQL,
): Promise<Date> {
  const isSelected = and(
    eq(payments.mechanicId, profile.userId),
    paymentCondition,
  );
  const { amountCents } = getFirstRow(
    await db
      .select({ amountCents: sum(payments.mechanicNetCents).mapWith(Number) })
      .from(payments)
      .where(isSelected),
  );

  const payout = getFirstRow(
    await db
      .insert(payouts)
      .values({
        mechanicId: profile.userId,
        status: "scheduled",
        amountCents,
        scheduledFor: getNextPayoutDate(profile.level, now),
      })
      .onConflictDoUpdate({
        target: [payouts.scheduledFor, payouts.mechanicId],
        targetWhere: isNull(payouts.sendingStartedAt),
        set: { amountCents: sql`${payouts.amountCents} + ${amountCents}` },
      })
      .returning(),
  );

  await db.update(payments).set({ payoutId: payout.id }).where(isSelected);
  return payout.scheduledFor;
}

/** Returns the payout date, or null if the mechanic has no payout account or no held funds. */
export async function scheduleHeldEarnings(
  transaction: Transaction,
  mechanicId: string,
): Promise<Date | null> {
  const profile = await lockMechanicProfile(transaction.db, mechanicId);
  if (!profile?.payoutAccountId) {
    return null;
  }

  const heldCount = await transaction.db.$count(
    payments,
    and(eq(payments.mechanicId, mechanicId), isEarningHeld),
  );
  return heldCount === 0
    ? null
    : scheduleEarnings(transaction, profile, isEarningHeld);
}

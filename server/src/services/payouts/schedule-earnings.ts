import { eq, isNull, sql } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { payouts, type PayoutRow } from "../../db/schema/payouts.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getNextPayoutDay } from "../../domain/payouts/payout-dates.ts";
import { getAirport } from "../airports/find-airport.ts";
import { lockMechanicProfile } from "../mechanics/lock-profile.ts";
import { isHeldFor, sumEntryCents } from "./earning-totals.ts";

async function addToNextPayout(
  { db, now }: Transaction,
  profile: MechanicProfileRow,
  amountCents: number,
): Promise<PayoutRow> {
  const { timeZone } = await getAirport(db, profile.baseAirport);

  const rows = await db
    .insert(payouts)
    .values({
      mechanicId: profile.userId,
      status: "scheduled",
      amountCents,
      ...getNextPayoutDay(profile.level, timeZone, now),
    })
    .onConflictDoUpdate({
      target: [payouts.scheduledFor, payouts.mechanicId],
      targetWhere: isNull(payouts.sendingStartedAt),
      set: { amountCents: sql`${payouts.amountCents} + ${amountCents}` },
    })
    .returning();
  return getFirstRow(rows);
}

/** Returns the payout's date, or null if the mechanic has no payout account or no held funds. */
export async function scheduleHeldEarnings(
  transaction: Transaction,
  mechanicId: string,
): Promise<string | null> {
  const { db } = transaction;
  const profile = await lockMechanicProfile(db, mechanicId);
  const heldCents = await sumEntryCents(db, isHeldFor(mechanicId));
  if (!profile?.payoutAccountId || heldCents === 0) {
    return null;
  }

  const payout = await addToNextPayout(transaction, profile, heldCents);
  await db
    .update(earningEntries)
    .set({ payoutId: payout.id })
    .where(isHeldFor(mechanicId));
  return payout.scheduledFor;
}

/** Makes the payout's entries held again. */
export async function releasePayoutEntries(
  { db }: Transaction,
  payoutId: string,
): Promise<void> {
  await db
    .update(earningEntries)
    .set({ payoutId: null })
    .where(eq(earningEntries.payoutId, payoutId));
}

/** Sets an unsent payout to the sum of its entries, and deletes it if that is zero. */
export async function recalculatePayout(
  transaction: Transaction,
  payoutId: string,
): Promise<void> {
  const { db } = transaction;
  const amountCents = await sumEntryCents(
    db,
    eq(earningEntries.payoutId, payoutId),
  );

  if (amountCents === 0) {
    await releasePayoutEntries(transaction, payoutId);
    await db.delete(payouts).where(eq(payouts.id, payoutId));
  } else {
    await db
      .update(payouts)
      .set({ amountCents })
      .where(eq(payouts.id, payoutId));
  }
}

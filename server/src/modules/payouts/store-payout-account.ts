import { eq } from "drizzle-orm";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  pendingPayoutAccounts,
  type PendingPayoutAccountRow,
} from "../../db/schema/payouts.ts";
import type { Transaction } from "../../db/transaction.ts";
import { scheduleHeldEarnings } from "../../services/payouts/schedule-earnings.ts";
import { resolvePayoutFailures } from "./payout-failures.ts";

// The caller of each function has locked the mechanic's profile.

export async function storePendingAccount(
  { db, now }: Transaction,
  account: Omit<PendingPayoutAccountRow, "checkedAt">,
): Promise<void> {
  const values = { ...account, checkedAt: now };

  await db.insert(pendingPayoutAccounts).values(values).onConflictDoUpdate({
    target: pendingPayoutAccounts.mechanicId,
    set: values,
  });
}

export async function deletePendingAccount(
  { db }: Transaction,
  mechanicId: string,
): Promise<void> {
  await db
    .delete(pendingPayoutAccounts)
    .where(eq(pendingPayoutAccounts.mechanicId, mechanicId));
}

/** Makes it the account that payouts go to, and schedules the held funds. */
export async function activatePayoutAccount(
  transaction: Transaction,
  {
    mechanicId,
    accountId,
    accountLast4,
  }: Pick<PendingPayoutAccountRow, "mechanicId" | "accountId" | "accountLast4">,
): Promise<void> {
  await transaction.db
    .update(mechanicProfiles)
    .set({ payoutAccountId: accountId, payoutAccountLast4: accountLast4 })
    .where(eq(mechanicProfiles.userId, mechanicId));
  await deletePendingAccount(transaction, mechanicId);
  await resolvePayoutFailures(transaction, mechanicId);
  await scheduleHeldEarnings(transaction, mechanicId);
}

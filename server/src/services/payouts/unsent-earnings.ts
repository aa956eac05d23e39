import { and, eq, isNull, not } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { payouts } from "../../db/schema/payouts.ts";
import { isHeldFor, sumEntryCents } from "./earning-totals.ts";

/** Includes a payout that is being sent. */
export const isPayoutScheduled = eq(payouts.status, "scheduled");

/** True while funds are held, scheduled or being sent. Lock the mechanic's profile to keep the answer stable. */
export async function hasUnsentEarnings(
  db: Database,
  mechanicId: string,
): Promise<boolean> {
  const heldCents = await sumEntryCents(db, isHeldFor(mechanicId));
  const scheduledPayoutCount = await db.$count(
    payouts,
    and(eq(payouts.mechanicId, mechanicId), isPayoutScheduled),
  );

  return heldCents > 0 || scheduledPayoutCount > 0;
}

/** The job's credit while it is held, or in a payout whose sending has not started. */
export async function findUnsentCredit(
  db: Database,
  jobId: string,
): Promise<{ mechanicId: string; payoutId: string | null } | undefined> {
  const [credit] = await db
    .select({
      mechanicId: earningEntries.mechanicId,
      payoutId: earningEntries.payoutId,
    })
    .from(earningEntries)
    .leftJoin(payouts, eq(payouts.id, earningEntries.payoutId))
    .where(
      and(
        eq(earningEntries.jobId, jobId),
        isNull(earningEntries.refundId),
        not(earningEntries.isPaidDirectly),
        isNull(payouts.sendingStartedAt),
      ),
    );
  return credit;
}

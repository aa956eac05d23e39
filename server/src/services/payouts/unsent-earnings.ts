import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { lockMechanicProfile } from "../mechanics/lock-profile.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { payments } from "../../db/schema/payments.ts";
import { payouts } from "../../db/schema/payouts.ts";

export const mechanicIdPlaceholder = sql.placeholder("mechanicId");

/** A selection for a query that joins captured `payments` and `jobs`. */
export const jobEarningSelection = {
  jobId: jobs.id,
  tailNumber: jobs.tailNumber,
  airportCode: jobs.airportCode,
  paidAt: sql`${payments.capturedAt}`.mapWith(payments.capturedAt),
  grossCents: sql<number>`${payments.mechanicNetCents} + ${payments.platformFeeCents}`,
  platformFeeCents: payments.platformFeeCents,
  mechanicNetCents: payments.mechanicNetCents,
};

/** A condition on `payments`: the net awaits a payout account. */
export const isEarningHeld = sql`(${payments.status} = 'captured' and ${payments.payoutId} is null)`;

/** A condition on `payments`: the payment was refunded before its net was sent. */
export const isEarningReversed = sql`(${payments.status} = 'refunded' and ${payments.payoutId} is null)`;

/** Includes a payout that is being sent. */
export const isPayoutScheduled = sql`${payouts.status} = 'scheduled'`;

/** True while funds are held, scheduled or being sent. Lock the mechanic's profile to keep the answer stable. */
export async function hasUnsentEarnings(
  db: Database,
  mechanicId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: payments.id })
    .from(payments)
    .where(and(eq(payments.mechanicId, mechanicId), isEarningHeld))
    .unionAll(
      db
        .select({ id: payouts.id })
        .from(payouts)
        .where(and(eq(payouts.mechanicId, mechanicId), isPayoutScheduled)),
    )
    .limit(1);

  return rows.length > 0;
}

/** For a mechanic with an unsent payout, who has a payout account and cannot be deleted. */
export async function lockPayeeProfile(
  db: Database,
  mechanicId: string,
): Promise<MechanicProfileRow & { payoutAccountId: string }> {
  const profile = await lockMechanicProfile(db, mechanicId);
  if (!profile?.payoutAccountId) {
    throw new Error(
      `mechanic ${mechanicId} has a payout but no payoutAccountId`,
    );
  }

  return { ...profile, payoutAccountId: profile.payoutAccountId };
}

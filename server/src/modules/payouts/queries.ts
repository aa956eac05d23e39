import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { payments } from "../payments/tables.ts";
import { payouts } from "./tables.ts";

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

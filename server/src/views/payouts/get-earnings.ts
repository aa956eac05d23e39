import { and, desc, eq, gte, isNull } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import { payouts, pendingPayoutAccounts } from "../../db/schema/payouts.ts";
import { LEVEL_TERMS } from "../../domain/mechanics/levels.ts";
import { createNotFoundError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { isHeldFor } from "../../services/payouts/earning-totals.ts";
import { isPayoutScheduled } from "../../services/payouts/unsent-earnings.ts";
import { listRefundViews } from "../payments/refund-views.ts";
import { getFirstWeekStart, listEarningsWeeks } from "./list-earnings-weeks.ts";
import { listJobEarnings } from "./list-job-earnings.ts";
import type { Earnings, JobEarning } from "./schemas.ts";

function sumNetCents(jobEarnings: JobEarning[]): number {
  return jobEarnings.reduce((sum, job) => sum + job.mechanicNetCents, 0);
}

async function getPayoutSettings(
  db: Database,
  mechanicId: string,
): Promise<
  Pick<Earnings, "payoutSchedule" | "payoutAccountLast4" | "pendingAccount">
> {
  const [row] = await db
    .select({
      profile: mechanicProfiles,
      pendingAccount: pendingPayoutAccounts,
    })
    .from(mechanicProfiles)
    .leftJoin(
      pendingPayoutAccounts,
      eq(pendingPayoutAccounts.mechanicId, mechanicProfiles.userId),
    )
    .where(eq(mechanicProfiles.userId, mechanicId));
  if (!row) {
    throw createNotFoundError("Mechanic profile");
  }

  return {
    payoutSchedule: LEVEL_TERMS[row.profile.level].payoutSchedule,
    payoutAccountLast4: row.profile.payoutAccountLast4,
    pendingAccount: row.pendingAccount,
  };
}

async function findNextPayout(
  db: Database,
  mechanicId: string,
): Promise<{ date: string | null; jobs: JobEarning[] }> {
  const [payout] = await db
    .select()
    .from(payouts)
    .where(and(eq(payouts.mechanicId, mechanicId), isPayoutScheduled))
    .orderBy(payouts.dueAt)
    .limit(1);
  if (!payout) {
    return { date: null, jobs: [] };
  }

  return {
    date: payout.scheduledFor,
    jobs: await listJobEarnings(db, eq(earningEntries.payoutId, payout.id)),
  };
}

async function findFailedPayout(
  db: Database,
  mechanicId: string,
): Promise<Earnings["failedPayout"]> {
  const [payout] = await db
    .select()
    .from(payouts)
    .where(
      and(
        eq(payouts.mechanicId, mechanicId),
        eq(payouts.status, "failed"),
        isNull(payouts.failureResolvedAt),
      ),
    )
    .orderBy(desc(payouts.dueAt))
    .limit(1);

  return payout?.failureReason
    ? { ...payout, failureReason: payout.failureReason }
    : null;
}

async function listRecentRefunds(
  db: Database,
  mechanic: Actor,
  since: Date,
): Promise<Earnings["recentRefunds"]> {
  const refundViews = await listRefundViews(
    db,
    mechanic,
    and(
      eq(payments.mechanicId, mechanic.id),
      eq(refunds.status, "refunded"),
      gte(refunds.createdAt, since),
    ),
  );
  return refundViews.toReversed();
}

function listDirectJobs(
  db: Database,
  mechanicId: string,
  since: Date,
): Promise<JobEarning[]> {
  return listJobEarnings(
    db,
    and(
      eq(earningEntries.mechanicId, mechanicId),
      eq(earningEntries.isPaidDirectly, true),
      gte(earningEntries.createdAt, since),
    ),
  );
}

export async function getEarnings(
  { db, clock }: ServerContext,
  mechanic: Actor,
): Promise<Earnings> {
  const firstWeekStart = getFirstWeekStart(clock.now());
  const [
    settings,
    nextPayout,
    failedPayout,
    heldJobs,
    weeks,
    recentRefunds,
    directJobs,
  ] = await Promise.all([
    getPayoutSettings(db, mechanic.id),
    findNextPayout(db, mechanic.id),
    findFailedPayout(db, mechanic.id),
    listJobEarnings(db, isHeldFor(mechanic.id)),
    listEarningsWeeks(db, mechanic.id, firstWeekStart),
    listRecentRefunds(db, mechanic, firstWeekStart.toJSDate()),
    listDirectJobs(db, mechanic.id, firstWeekStart.toJSDate()),
  ]);

  return {
    ...settings,
    failedPayout,
    nextPayoutDate: nextPayout.date,
    nextPayoutCents: sumNetCents(nextPayout.jobs),
    nextPayoutJobCount: nextPayout.jobs.length,
    heldCents: sumNetCents(heldJobs),
    heldJobCount: heldJobs.length,
    heldJobs: heldJobs.slice(0, LIMITS.maxPageSize),
    weeks,
    weeksTotalCents: weeks.reduce((sum, week) => sum + week.netCents, 0),
    recentRefunds,
    directJobs: directJobs.slice(0, LIMITS.maxPageSize),
  };
}

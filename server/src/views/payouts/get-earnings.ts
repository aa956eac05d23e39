import { and, count, desc, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import type { Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { LEVEL_TERMS } from "../../domain/mechanics/levels.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { payments } from "../../db/schema/payments.ts";
import { listEarningsWeeks } from "./list-earnings-weeks.ts";
import { formatIsoDate } from "../../domain/payouts/payout-dates.ts";
import {
  isEarningHeld,
  isPayoutScheduled,
  jobEarningSelection,
  mechanicIdPlaceholder,
} from "../../services/payouts/unsent-earnings.ts";
import type { Earnings } from "./schemas.ts";
import { payouts } from "../../db/schema/payouts.ts";

const isHeldForMechanic = and(
  eq(payments.mechanicId, mechanicIdPlaceholder),
  isEarningHeld,
);

const payoutSettingsQuery = definePreparedQuery((db) =>
  db
    .select({
      level: mechanicProfiles.level,
      payoutAccountLast4: mechanicProfiles.payoutAccountLast4,
    })
    .from(mechanicProfiles)
    .where(eq(mechanicProfiles.userId, mechanicIdPlaceholder))
    .prepare("get_payout_settings"),
);

const nextPayoutQuery = definePreparedQuery((db) =>
  db
    .select({
      scheduledFor: payouts.scheduledFor,
      amountCents: payouts.amountCents,
      jobCount: db.$count(payments, eq(payments.payoutId, payouts.id)),
    })
    .from(payouts)
    .where(
      and(eq(payouts.mechanicId, mechanicIdPlaceholder), isPayoutScheduled),
    )
    .orderBy(payouts.scheduledFor)
    .limit(1)
    .prepare("find_next_payout"),
);

const heldTotalsQuery = definePreparedQuery((db) =>
  db
    .select({
      heldCents: sql`coalesce(sum(${payments.mechanicNetCents}), 0)`.mapWith(
        Number,
      ),
      heldJobCount: count(),
    })
    .from(payments)
    .where(isHeldForMechanic)
    .prepare("sum_held_earnings"),
);

const heldJobsQuery = definePreparedQuery((db) =>
  db
    .select(jobEarningSelection)
    .from(payments)
    .innerJoin(jobs, eq(jobs.id, payments.jobId))
    .where(isHeldForMechanic)
    .orderBy(desc(payments.capturedAt))
    .limit(LIMITS.maxPageSize)
    .prepare("list_held_jobs"),
);

export async function getEarnings(
  { db, clock }: ServerContext,
  { id: mechanicId }: Actor,
): Promise<Earnings> {
  const [[settings], [nextPayout], heldTotals, heldJobs, weeks] =
    await Promise.all([
      payoutSettingsQuery(db).execute({ mechanicId }),
      nextPayoutQuery(db).execute({ mechanicId }),
      heldTotalsQuery(db).execute({ mechanicId }),
      heldJobsQuery(db).execute({ mechanicId }),
      listEarningsWeeks(db, mechanicId, clock.now()),
    ]);
  if (!settings) {
    throw createNotFoundError("Mechanic profile");
  }

  return {
    payoutSchedule: LEVEL_TERMS[settings.level].payoutSchedule,
    payoutAccountLast4: settings.payoutAccountLast4,
    nextPayoutDate: nextPayout ? formatIsoDate(nextPayout.scheduledFor) : null,
    nextPayoutCents: nextPayout ? nextPayout.amountCents : 0,
    nextPayoutJobCount: nextPayout ? nextPayout.jobCount : 0,
    ...getFirstRow(heldTotals),
    heldJobs,
    weeks,
    weeksTotalCents: weeks.reduce(
      (totalCents, week) => totalCents + week.netCents,
      0,
    ),
  };
}

import { and, count, desc, eq, gte, isNotNull, isNull, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { payments } from "../../db/schema/payments.ts";
import { LIMITS } from "../../limits.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { reviews } from "../../db/schema/reviews.ts";
import type { PayoutSchedule } from "../../domain/mechanics/level-schemas.ts";
import {
  calculateLevel,
  LEVEL_TERMS,
  LEVELS,
} from "../../domain/mechanics/levels.ts";
import { lockMechanicProfile } from "./lock-profile.ts";
import {
  mechanicProfiles,
  type MechanicLevel,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";

const LEVEL_LABELS: Record<MechanicLevel, string> = {
  certified: "Certified",
  top_rated: "Top Rated",
  elite: "Elite",
};

const PAYOUT_SCHEDULE_LABELS: Record<PayoutSchedule, string> = {
  weekly: "weekly",
  twice_weekly: "twice a week",
  daily: "daily",
};

/** A level sets no fee and no payout day for a mechanic whom operators pay directly. */
async function isLastPaymentDirect(
  db: Database,
  mechanicId: string,
): Promise<boolean> {
  const [payment] = await db
    .select({ method: payments.method })
    .from(payments)
    .where(
      and(eq(payments.mechanicId, mechanicId), isNotNull(payments.capturedAt)),
    )
    .orderBy(desc(payments.capturedAt))
    .limit(1);
  return payment?.method === "direct";
}

async function notifyLevelChange(
  transaction: Transaction,
  profile: MechanicProfileRow,
  newLevel: MechanicLevel,
): Promise<void> {
  const isPromotion = LEVELS.indexOf(newLevel) > LEVELS.indexOf(profile.level);
  const { feePercent, payoutSchedule } = LEVEL_TERMS[newLevel];

  await notifyUsers(transaction, [profile.userId], {
    type: "level_change",
    jobId: null,
    title: isPromotion
      ? `You reached ${LEVEL_LABELS[newLevel]}`
      : `Your level is now ${LEVEL_LABELS[newLevel]}`,
    body: (await isLastPaymentDirect(transaction.db, profile.userId))
      ? "Operators see your level on your profile and your quotes."
      : `Your fee on new jobs is ${feePercent}%, and you are paid ${PAYOUT_SCHEDULE_LABELS[payoutSchedule]}.`,
  });
}

/** A paid job counts, with its review, if it was large enough and was not refunded in full. */
async function getLevelStatistics(
  db: Database,
  mechanicId: string,
): Promise<
  Pick<MechanicProfileRow, "completedJobs" | "ratingAvg" | "ratingCount">
> {
  const serviceCents = sql`${payments.labourCents} + ${payments.calloutCents}`;

  const rows = await db
    .select({
      completedJobs: count(),
      ratingAvg: sql<number | null>`round(avg(${reviews.stars}), 2)::float`,
      ratingCount: count(reviews.stars),
    })
    .from(payments)
    .leftJoin(
      reviews,
      and(eq(reviews.jobId, payments.jobId), isNull(reviews.removedAt)),
    )
    .where(
      and(
        eq(payments.mechanicId, mechanicId),
        eq(payments.status, "captured"),
        gte(serviceCents, LIMITS.minLevelJobCents),
      ),
    );
  return getFirstRow(rows);
}

/**
 * Recounts the mechanic's paid jobs and reviews and stores the resulting level. The caller must lock
 * the profile before any job. Does nothing for a deleted mechanic, who has no profile.
 */
export async function recalculateLevel(
  transaction: Transaction,
  mechanicId: string,
): Promise<void> {
  const { db } = transaction;
  const profile = await lockMechanicProfile(db, mechanicId);
  if (!profile) {
    return;
  }

  const statistics = await getLevelStatistics(db, mechanicId);
  const level = calculateLevel(statistics);
  await db
    .update(mechanicProfiles)
    .set({ ...statistics, level })
    .where(eq(mechanicProfiles.userId, mechanicId));

  if (level !== profile.level) {
    await notifyLevelChange(transaction, profile, level);
  }
}

import { and, eq, gte, sql } from "drizzle-orm";
import { DateTime } from "luxon";
import type { Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { payments } from "../../db/schema/payments.ts";
import { formatIsoDate } from "../../domain/payouts/payout-dates.ts";
import { entryTotalCents } from "../../services/payouts/earning-totals.ts";
import type { EarningsWeek } from "./schemas.ts";

const WEEK_COUNT = 6;

const weekStartDate = sql<string>`to_char(date_trunc('week', ${payments.capturedAt} at time zone 'UTC'), 'YYYY-MM-DD')`;

/** The Monday on which the period of Earnings starts. */
export function getFirstWeekStart(now: Date): DateTime {
  return DateTime.fromJSDate(now, { zone: "utc" })
    .startOf("week")
    .minus({ weeks: WEEK_COUNT - 1 });
}

/** What the jobs paid in each recent week have earned, including weeks without any. */
export async function listEarningsWeeks(
  db: Database,
  mechanicId: string,
  firstWeekStart: DateTime,
): Promise<EarningsWeek[]> {
  const paidWeeks = await db
    .select({ startDate: weekStartDate, netCents: entryTotalCents })
    .from(earningEntries)
    .innerJoin(payments, eq(payments.id, earningEntries.paymentId))
    .where(
      and(
        eq(earningEntries.mechanicId, mechanicId),
        gte(earningEntries.createdAt, firstWeekStart.toJSDate()),
      ),
    )
    .groupBy(weekStartDate);

  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const startDate = formatIsoDate(firstWeekStart.plus({ weeks: index }));
    return (
      paidWeeks.find((week) => week.startDate === startDate) ?? {
        startDate,
        netCents: 0,
      }
    );
  });
}

import { and, eq, not, sql, sum } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { payments } from "../../db/schema/payments.ts";
import {
  convertToUtc,
  formatIsoDate,
} from "../../domain/payouts/payout-dates.ts";
import {
  isEarningReversed,
  mechanicIdPlaceholder,
} from "../../services/payouts/unsent-earnings.ts";
import type { EarningsWeek } from "./schemas.ts";

const WEEK_COUNT = 6;

const weekStartDate = sql<string>`to_char(date_trunc('week', ${payments.capturedAt} at time zone 'UTC'), 'YYYY-MM-DD')`;

const weeklyNetQuery = definePreparedQuery((db) =>
  db
    .select({
      startDate: weekStartDate,
      netCents: sum(payments.mechanicNetCents).mapWith(Number),
    })
    .from(payments)
    .where(
      and(
        eq(payments.mechanicId, mechanicIdPlaceholder),
        sql`${payments.capturedAt} >= ${sql.placeholder("since")}`,
        not(isEarningReversed),
      ),
    )
    .groupBy(weekStartDate)
    .prepare("sum_weekly_earnings"),
);

/** The net of the jobs paid in each recent week, including weeks without any. */
export async function listEarningsWeeks(
  db: Database,
  mechanicId: string,
  now: Date,
): Promise<EarningsWeek[]> {
  const firstMonday = convertToUtc(now)
    .startOf("week")
    .minus({ weeks: WEEK_COUNT - 1 });
  const paidWeeks = await weeklyNetQuery(db).execute({
    mechanicId,
    since: firstMonday.toJSDate(),
  });

  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const startDate = formatIsoDate(
      firstMonday.plus({ weeks: index }).toJSDate(),
    );
    return (
      paidWeeks.find((week) => week.startDate === startDate) ?? {
        startDate,
        netCents: 0,
      }
    );
  });
}

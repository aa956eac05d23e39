import { DateTime } from "luxon";
import type { MechanicLevel } from "../../db/schema/mechanics.ts";
import type { PayoutRow } from "../../db/schema/payouts.ts";
import type { PayoutSchedule } from "../mechanics/level-schemas.ts";
import { LEVEL_TERMS } from "../mechanics/levels.ts";

const TUESDAY = 2;
const FRIDAY = 5;

const ISO_WEEKDAYS_BY_SCHEDULE: Record<PayoutSchedule, number[]> = {
  weekly: [FRIDAY],
  twice_weekly: [TUESDAY, FRIDAY],
  daily: [1, 2, 3, 4, 5, 6, 7],
};

/** The first payout day of `level` after the day that `now` falls on in `timeZone`. */
export function getNextPayoutDay(
  level: MechanicLevel,
  timeZone: string,
  now: Date,
): Pick<PayoutRow, "scheduledFor" | "dueAt"> {
  const payoutWeekdays =
    ISO_WEEKDAYS_BY_SCHEDULE[LEVEL_TERMS[level].payoutSchedule];

  let day = DateTime.fromJSDate(now, { zone: timeZone }).plus({ days: 1 });
  while (!payoutWeekdays.includes(day.weekday)) {
    day = day.plus({ days: 1 });
  }

  return {
    scheduledFor: formatIsoDate(day),
    dueAt: day.startOf("day").toJSDate(),
  };
}

/** "2027-01-15" → "Fri, Jan 15" */
export function formatPayoutDate(isoDate: string): string {
  return DateTime.fromISO(isoDate).toFormat("EEE, MMM d", { locale: "en-US" });
}

/** "2027-01-15" */
export function formatIsoDate(day: DateTime): string {
  return day.toFormat("yyyy-MM-dd", { locale: "en-US" });
}

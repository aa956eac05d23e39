import { DateTime } from "luxon";
import type { PayoutSchedule } from "../mechanics/level-schemas.ts";
import { LEVEL_TERMS } from "../mechanics/levels.ts";
import type { MechanicLevel } from "../../db/schema/mechanics.ts";

const TUESDAY = 2;
const FRIDAY = 5;

const ISO_WEEKDAYS_BY_SCHEDULE: Record<PayoutSchedule, number[]> = {
  weekly: [FRIDAY],
  twice_weekly: [TUESDAY, FRIDAY],
  daily: [1, 2, 3, 4, 5, 6, 7],
};

export function convertToUtc(date: Date): DateTime {
  return DateTime.fromJSDate(date, { zone: "utc" }).setLocale("en-US");
}

/** Midnight UTC on the first payout day of `level` after the UTC day of `now`. */
export function getNextPayoutDate(level: MechanicLevel, now: Date): Date {
  const payoutWeekdays =
    ISO_WEEKDAYS_BY_SCHEDULE[LEVEL_TERMS[level].payoutSchedule];

  let day = convertToUtc(now).startOf("day").plus({ days: 1 });
  while (!payoutWeekdays.includes(day.weekday)) {
    day = day.plus({ days: 1 });
  }

  return day.toJSDate();
}

/** "Fri, Jan 15" */
export function formatPayoutDate(date: Date): string {
  return convertToUtc(date).toFormat("EEE, MMM d");
}

/** "2027-01-15" */
export function formatIsoDate(date: Date): string {
  return convertToUtc(date).toFormat("yyyy-MM-dd");
}

import { DateTime } from "luxon";
import type { DateRange } from "../../../api/statements";
import { parseTimestamp } from "../../../utils/time";

export interface Period {
  type: "thisMonth" | "lastMonth" | "year" | "dates";
  range: DateRange;
}

function formatIsoDate(dateTime: DateTime): string {
  return dateTime.toFormat("yyyy-MM-dd");
}

/** The calendar month or year that contains `dateTime`. */
export function createRange(
  dateTime: DateTime,
  unit: "month" | "year",
): DateRange {
  return {
    from: formatIsoDate(dateTime.startOf(unit)),
    to: formatIsoDate(dateTime.endOf(unit)),
  };
}

export function createCurrentPeriod(
  type: Exclude<Period["type"], "dates">,
): Period {
  const now = DateTime.now();

  return {
    type,
    range: createRange(
      type === "lastMonth" ? now.minus({ months: 1 }) : now,
      type === "year" ? "year" : "month",
    ),
  };
}

/** Sets one bound to `date`, and moves the other only as far as keeps the range in order and within a year. */
export function moveRangeBound(
  range: DateRange,
  bound: keyof DateRange,
  date: DateTime,
): DateRange {
  if (bound === "from") {
    const latestEnd = date.plus({ years: 1 }).minus({ days: 1 });
    const end = DateTime.min(
      DateTime.max(parseTimestamp(range.to), date),
      latestEnd,
    );
    return { from: formatIsoDate(date), to: formatIsoDate(end) };
  }

  const earliestStart = date.minus({ years: 1 }).plus({ days: 1 });
  const start = DateTime.max(
    DateTime.min(parseTimestamp(range.from), date),
    earliestStart,
  );
  return { from: formatIsoDate(start), to: formatIsoDate(date) };
}

/** "Dec 28, 2026" */
export function formatFullDate(isoDate: string): string {
  return parseTimestamp(isoDate).toFormat("LLL d, yyyy");
}

/** "in December", "in 2026" or "in this period" */
export function describePeriod({ type, range }: Period): string {
  if (type === "dates") {
    return "in this period";
  }

  return `in ${parseTimestamp(range.from).toFormat(type === "year" ? "yyyy" : "LLLL")}`;
}

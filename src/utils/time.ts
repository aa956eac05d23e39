import { DateTime } from "luxon";
import { resolveTimeZone } from "./time-zones";

export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Only some ICU versions put it before "AM". */
const NARROW_NO_BREAK_SPACE = "\u202f";

/** With no `timeZone`, the result is in the phone's. */
export function parseTimestamp(timestamp: string, timeZone?: string): DateTime {
  return DateTime.fromISO(timestamp, {
    zone: timeZone && resolveTimeZone(timeZone),
    locale: "en-US",
  });
}

export function getZonedTime(timeMs: number, timeZone: string): DateTime {
  return DateTime.fromMillis(timeMs, { zone: resolveTimeZone(timeZone) });
}

/** The instant at which clocks in `toTimeZone` show what those in `fromTimeZone` show at `timestamp`. */
export function moveToTimeZone(
  timestamp: string,
  fromTimeZone: string,
  toTimeZone: string,
): string {
  return parseTimestamp(timestamp, fromTimeZone)
    .setZone(resolveTimeZone(toTimeZone), { keepLocalTime: true })
    .toJSDate()
    .toISOString();
}

/** "10:26 AM MST" */
export function formatAirportTime(timestamp: string, timeZone: string): string {
  // Luxon's "ZZZZ" token reads `formatToParts`, in which Hermes on iOS cuts "GMT+9" to "GMT".
  return parseTimestamp(timestamp, timeZone)
    .toLocaleString({ ...DateTime.TIME_SIMPLE, timeZoneName: "short" })
    .replace(NARROW_NO_BREAK_SPACE, " ");
}

/** "Dec 28", with the year once the date is more than 11 months away. */
export function formatDate(timestamp: string, timeZone?: string): string {
  const dateTime = parseTimestamp(timestamp, timeZone);
  return dateTime.toFormat(
    Math.abs(dateTime.diffNow().as("months")) > 11 ? "LLL d, yyyy" : "LLL d",
  );
}

/** "Jan 9, 1:34 PM MST" */
export function formatAirportDateTime(
  timestamp: string,
  timeZone: string,
): string {
  return `${formatDate(timestamp, timeZone)}, ${formatAirportTime(timestamp, timeZone)}`;
}

/** "45 min", "1 h 30 min" or "2 days" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours >= 48) {
    return `${Math.floor(hours / 24)} days`;
  }

  if (hours === 0) {
    return `${minutes} min`;
  }

  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "just now", "12 min ago", "3 h ago" or "2 days ago" */
export function formatTimeAgo(timestamp: string, nowMs: number): string {
  const elapsedMs = nowMs - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) {
    return "just now";
  }

  const unitMs = elapsedMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
  return `${formatDuration(Math.floor(elapsedMs / unitMs) * unitMs)} ago`;
}

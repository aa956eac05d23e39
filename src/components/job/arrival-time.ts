import { DateTime } from "luxon";
import {
  formatAirportDateTime,
  formatAirportTime,
  formatDuration,
  MINUTE_MS,
  parseTimestamp,
} from "../../utils/time";

export function hasArrivalPassed(etaAt: string, nowMs: number): boolean {
  return Date.parse(etaAt) <= nowMs;
}

/** "In 45 min" */
export function formatTimeUntilArrival(etaAt: string, nowMs: number): string {
  return hasArrivalPassed(etaAt, nowMs)
    ? "Arrival time passed"
    : `In ${formatDuration(Math.max(Date.parse(etaAt) - nowMs, MINUTE_MS))}`;
}

/** Omits the date when it is today at the airport. */
export function formatArrivalTime(
  etaAt: string,
  timeZone: string,
  nowMs: number,
): string {
  const now = DateTime.fromMillis(nowMs, { zone: timeZone });

  return parseTimestamp(etaAt, timeZone).hasSame(now, "day")
    ? formatAirportTime(etaAt, timeZone)
    : formatAirportDateTime(etaAt, timeZone);
}

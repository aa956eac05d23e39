import { DateTime } from "luxon";
import {
  formatAirportDateTime,
  formatAirportTime,
  formatDuration,
  MINUTE_MS,
  parseTimestamp,
} from "../../../../utils/time";

/** "In 45 min" */
export function formatTimeUntilArrival(etaAt: string, nowMs: number): string {
  const remainingMs = Date.parse(etaAt) - nowMs;

  return remainingMs > 0
    ? `In ${formatDuration(Math.max(remainingMs, MINUTE_MS))}`
    : "Arrival time passed";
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

import type { Job } from "../../api/generated";
import { formatDriveTime, isLocationStale } from "../../location/location-age";
import {
  formatAirportDateTime,
  formatAirportTime,
  formatDuration,
  formatTimeAgo,
  MINUTE_MS,
  parseTimestamp,
  getZonedTime,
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
  const now = getZonedTime(nowMs, timeZone);

  return parseTimestamp(etaAt, timeZone).hasSame(now, "day")
    ? formatAirportTime(etaAt, timeZone)
    : formatAirportDateTime(etaAt, timeZone);
}

/** "Due 10:26 AM" or "Was due Jan 9, 1:34 PM". It names the airport's time zone only if the phone's differs. */
export function formatDueTime(
  etaAt: string,
  timeZone: string,
  nowMs: number,
): string {
  const label = hasArrivalPassed(etaAt, nowMs) ? "Was due" : "Due";
  const time = formatArrivalTime(etaAt, timeZone, nowMs);
  const isPhoneTimeZone =
    parseTimestamp(etaAt, timeZone).offset === parseTimestamp(etaAt).offset;

  return `${label} ${isPhoneTimeZone ? time.replace(/ \S+$/, "") : time}`;
}

/** "Getting ready" or "Left 7 min ago" */
export function describeDeparture(job: Job, nowMs: number): string {
  return job.enRouteAt === null
    ? "Getting ready"
    : `Left ${formatTimeAgo(job.enRouteAt, nowMs)}`;
}

/** The best answer to when the mechanic arrives: a live position's drive time, or else the promised arrival. */
export function formatArrivalHeadline(job: Job, nowMs: number): string {
  if (job.location && !isLocationStale(job.location, nowMs)) {
    return formatDriveTime(job.location.etaMinutes);
  }

  return job.etaAt === null
    ? describeDeparture(job, nowMs)
    : formatDueTime(job.etaAt, job.airport.timeZone, nowMs);
}

import type { Job, Pause } from "../../api/generated";
import {
  formatAirportTime,
  formatDate,
  parseTimestamp,
  getZonedTime,
} from "../../utils/time";

export function hasReturnPassed({ returnAt }: Pause, nowMs: number): boolean {
  return Date.parse(returnAt) <= nowMs;
}

function formatDay(timestamp: string, timeZone: string, nowMs: number): string {
  const time = parseTimestamp(timestamp, timeZone);
  const now = getZonedTime(nowMs, timeZone);

  if (time.hasSame(now, "day")) {
    return "Today";
  }

  return time.hasSame(now.plus({ days: 1 }), "day")
    ? "Tomorrow"
    : formatDate(timestamp, timeZone);
}

/** "Tomorrow, 11 AM" or "Jan 14, 2:30 PM". It names the airport's time zone only if the phone's differs. */
export function formatReturnTime(
  { returnAt }: Pause,
  { timeZone }: Pick<Job["airport"], "timeZone">,
  nowMs: number,
): string {
  const time = formatAirportTime(returnAt, timeZone).replace(":00 ", " ");
  const isPhoneTimeZone =
    parseTimestamp(returnAt, timeZone).offset ===
    parseTimestamp(returnAt).offset;

  return `${formatDay(returnAt, timeZone, nowMs)}, ${isPhoneTimeZone ? time.replace(/ \S+$/, "") : time}`;
}

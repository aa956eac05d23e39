import { DateTime } from "luxon";
import { InvalidReportError } from "./invalid-report-error.ts";

// Stations can transmit a report before its nominal time.
const EARLY_REPORT_TOLERANCE = { minutes: 30 };

/** A file can state the time at which it received the report, which is later than the report's own. */
const MAX_STATED_TIME_DELAY = { hours: 12 };

/** How feeds and spreadsheets write a time. The report's day decides between month-first and day-first. */
const STATED_TIME_FORMATS = [
  "yyyy/M/d",
  "M/d/yyyy",
  "d/M/yyyy",
  "M/d/yy",
  "d/M/yy",
].flatMap((date) =>
  ["H:mm", "H:mm:ss", "h:mm a", "h:mm:ss a"].map((time) => `${date} ${time}`),
);

const UTC_OPTIONS = { zone: "utc", locale: "en-US" };

/** A report has no month, so this returns the latest time up to `referenceTime` that matches DDHHMM. */
function findLatestTime(
  dayAndTime: string,
  referenceTime: DateTime,
): DateTime | undefined {
  const latestTime = referenceTime.plus(EARLY_REPORT_TOLERANCE);

  return [0, 1, 2]
    .map((months) => latestTime.minus({ months }).toFormat("yyyyMM"))
    .map((month) =>
      DateTime.fromFormat(month + dayAndTime, "yyyyMMddHHmm", UTC_OPTIONS),
    )
    .find((time) => time.isValid && time <= latestTime);
}

/** Every time that `text` can mean, in UTC unless it has an offset. */
function parseStatedTime(text: string): DateTime[] {
  const isoTime = DateTime.fromISO(text.replace(" ", "T"), UTC_OPTIONS);
  if (isoTime.isValid) {
    return [isoTime];
  }

  return STATED_TIME_FORMATS.map((format) =>
    DateTime.fromFormat(text.replace(/[.-]/g, "/"), format, UTC_OPTIONS),
  ).filter((time) => time.isValid);
}

function findTimeNear(
  dayAndTime: string,
  statedTime: string,
): DateTime | undefined {
  return parseStatedTime(statedTime)
    .map((referenceTime) => {
      const time = findLatestTime(dayAndTime, referenceTime);
      return time && time.plus(MAX_STATED_TIME_DELAY) >= referenceTime
        ? time
        : undefined;
    })
    .find((time) => time !== undefined);
}

/** Completes a report's DDHHMM with the month of `statedTime`, if its file states one, or of `now`. */
export function resolveObservationTime(
  dayAndTime: string,
  now: Date,
  statedTime?: string,
): Date {
  const currentTime = DateTime.fromJSDate(now, UTC_OPTIONS);
  const time =
    statedTime === undefined
      ? findLatestTime(dayAndTime, currentTime)
      : findTimeNear(dayAndTime, statedTime);

  if (!time) {
    throw new InvalidReportError(
      statedTime === undefined
        ? `${dayAndTime}Z is not a valid day, hour and minute`
        : `${dayAndTime}Z does not agree with the stated UTC time ${JSON.stringify(statedTime)}`,
    );
  }

  // It would block every later import for its airport.
  if (time > currentTime.plus(EARLY_REPORT_TOLERANCE)) {
    throw new InvalidReportError(
      `the stated time ${statedTime} is in the future`,
    );
  }

  return time.toJSDate();
}

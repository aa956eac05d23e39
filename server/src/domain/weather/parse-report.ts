import { DateTime } from "luxon";
import { parseMetar, ParseError, type IMetar } from "metar-taf-parser";
import { formatWeatherSummary } from "./format-weather-summary.ts";
import type { WeatherObservation } from "../../views/weather/schemas.ts";

/** The negative lookahead excludes a forecast (TAF), whose validity period follows the time. */
export const REPORT_HEADER_PATTERN =
  /^((METAR|SPECI) )?(COR )?[A-Z0-9]{4} (?<dayAndTime>\d{6})Z\b(?! \d{4}\/\d{4})/;

// Stations can transmit a report before its nominal time.
const EARLY_REPORT_TOLERANCE_MINUTES = 30;

export interface StationObservation extends WeatherObservation {
  station: string;
}

export class InvalidReportError extends Error {}

/** A report has no month, so this returns the latest time up to `referenceTime` that matches DDHHMM. */
function resolveObservationTime(dayAndTime: string, referenceTime: Date): Date {
  const latestTime = DateTime.fromJSDate(referenceTime, { zone: "utc" }).plus({
    minutes: EARLY_REPORT_TOLERANCE_MINUTES,
  });

  const observationTime = [0, 1, 2]
    .map((months) => latestTime.minus({ months }).toFormat("yyyyMM"))
    .map((month) =>
      DateTime.fromFormat(month + dayAndTime, "yyyyMMddHHmm", { zone: "utc" }),
    )
    .find((time) => time.isValid && time <= latestTime);
  if (!observationTime) {
    throw new InvalidReportError(
      `${dayAndTime}Z is not a valid day, hour and minute`,
    );
  }

  return observationTime.toJSDate();
}

/** Decodes the observed conditions, which precede the trend forecast and the remarks. */
function decodeMetar(text: string): IMetar {
  const observedGroups = text.replace(/ (RMK|TEMPO|BECMG)\b.*/, "");
  if (/\d{6}Z.* \d{6}Z/.test(observedGroups)) {
    throw new InvalidReportError("expected one report on the line");
  }

  try {
    return parseMetar(observedGroups);
  } catch (error) {
    throw error instanceof ParseError
      ? new InvalidReportError("a group cannot be decoded")
      : error;
  }
}

/** Parses one upper-case, single-spaced report, or throws `InvalidReportError`. */
export function parseReport(
  text: string,
  referenceTime: Date,
): StationObservation {
  if (/[^\x20-\x7e]/.test(text)) {
    throw new InvalidReportError("expected only printable ASCII characters");
  }

  const dayAndTime = REPORT_HEADER_PATTERN.exec(text)?.groups?.dayAndTime;
  if (dayAndTime === undefined) {
    throw new InvalidReportError(
      "expected a METAR that starts with a station and a time, such as KDEN 201453Z",
    );
  }

  const observedAt = resolveObservationTime(dayAndTime, referenceTime);
  const metar = decodeMetar(text);
  const summary = formatWeatherSummary(metar);
  if (summary === "") {
    throw new InvalidReportError(
      "expected a wind, visibility, sky or temperature group",
    );
  }

  return { station: metar.station, observedAt, summary, metar: text };
}

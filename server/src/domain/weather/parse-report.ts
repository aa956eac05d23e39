import { formatWeatherSummary } from "./format-weather-summary.ts";
import { InvalidReportError } from "./invalid-report-error.ts";
import { resolveObservationTime } from "./observation-time.ts";

/** The negative lookahead excludes a forecast (TAF), whose validity period follows the time. */
export const REPORT_HEADER_PATTERN =
  /^((METAR|SPECI) )?(COR )?(?<station>[A-Z0-9]{4}) (?<dayAndTime>\d{6})Z\b(?! \d{4}\/\d{4})/;

const NIL_REPORT_PATTERN =
  /^((METAR|SPECI) )?(COR )?[A-Z0-9]{4} (\d{6}Z? )?(AUTO )?NIL\b/;

/** The observed conditions end at the pressure, a trend forecast, a military color state or the remarks. */
const OBSERVATION_END_PATTERN =
  / ([AQ](\d{4}|\/{4})|RMK|TEMPO|BECMG|NOSIG|INTER|PROB\d\d|(FM|TL|AT) ?\d{4}|(BLACK)?(BLU|WHT|GRN|YLO|AMB|RED)).*/;

/** A group is one word, except for a visibility such as "1 1/2SM". */
const GROUP_PATTERN = /[MP]?[\d/]{1,2} \S*SM|\S+/g;

export interface StationObservation {
  station: string;
  observedAt: Date;
  summary: string;
  metar: string;
}

function listObservedGroups(body: string): string[] {
  if (/ \d{6}Z/.test(body.replace(/ RMK.*/, ""))) {
    throw new InvalidReportError("expected one report on the line");
  }

  return body.replace(OBSERVATION_END_PATTERN, "").match(GROUP_PATTERN) ?? [];
}

/**
 * Parses one upper-case, single-spaced report, or throws `InvalidReportError`. Returns null for a
 * report that observes nothing, such as NIL.
 */
export function parseReport(
  text: string,
  now: Date,
  statedTime?: string,
): StationObservation | null {
  if (/[^\x20-\x7e]/.test(text)) {
    throw new InvalidReportError("expected only printable ASCII characters");
  }
  if (NIL_REPORT_PATTERN.test(text)) {
    return null;
  }

  const { station, dayAndTime } =
    REPORT_HEADER_PATTERN.exec(text)?.groups ?? {};
  if (station === undefined || dayAndTime === undefined) {
    throw new InvalidReportError(
      "expected a METAR that starts with a station and a time, such as KDEN 201453Z",
    );
  }

  const observedAt = resolveObservationTime(dayAndTime, now, statedTime);
  const summary = formatWeatherSummary(
    listObservedGroups(text.replace(REPORT_HEADER_PATTERN, "")),
  );

  return summary === "" ? null : { station, observedAt, summary, metar: text };
}

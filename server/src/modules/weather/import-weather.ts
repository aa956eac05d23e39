import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createExcerpt } from "../../utils/format.ts";
import {
  InvalidReportError,
  parseReport,
  type StationObservation,
} from "../../domain/weather/parse-report.ts";
import { splitReports } from "../../domain/weather/split-reports.ts";

const QUOTED_TEXT_LENGTH = 40;

export interface SkippedLine {
  lineNumber: number;
  reason: string;
}

export interface WeatherImportResult {
  /** Valid reports from known airports, including those that a later report supersedes. */
  importedCount: number;
  invalidLines: SkippedLine[];
  unknownStationLines: SkippedLine[];
}

interface NumberedObservation extends StationObservation {
  lineNumber: number;
}

/** Keeps each airport's latest observation, and returns the lines whose station is not an airport. */
async function storeObservations(
  db: Database,
  observations: NumberedObservation[],
): Promise<SkippedLine[]> {
  // At equal times the later line or import wins, because a correction repeats the original's time.
  const { rows } = await db.execute<{
    lineNumber: number;
    station: string;
  }>(sql`
    with reports as (
      select report.*, airports.icao
      from json_to_recordset(${JSON.stringify(observations)}::json)
        as report ("lineNumber" integer, station text, "observedAt" timestamptz, summary text, metar text)
      left join airports on airports.icao = station or airports.former_icao = station
    ),
    upsert as (
      insert into weather_observations (airport_icao, observed_at, summary, metar)
      select distinct on (icao) icao, "observedAt", summary, metar
      from reports where icao is not null
      order by icao, "observedAt" desc, "lineNumber" desc
      on conflict (airport_icao) do update
      set observed_at = excluded.observed_at, summary = excluded.summary, metar = excluded.metar
      where excluded.observed_at >= weather_observations.observed_at
    )
    select "lineNumber", station from reports where icao is null order by "lineNumber"`);

  return rows.map(({ lineNumber, station }) => ({
    lineNumber,
    reason: `station ${station} is not in the airport table`,
  }));
}

/** Imports the METAR and SPECI reports in `fileText`. A skipped line does not affect the others. */
export async function importWeather(
  db: Database,
  fileText: string,
  now: Date,
): Promise<WeatherImportResult> {
  const observations: NumberedObservation[] = [];
  const invalidLines: SkippedLine[] = [];

  for (const { lineNumber, text, issuedAt } of splitReports(fileText)) {
    // An observation dated in the future would block every later import for its airport.
    const referenceTime = issuedAt && issuedAt < now ? issuedAt : now;

    try {
      observations.push({ ...parseReport(text, referenceTime), lineNumber });
    } catch (error) {
      if (!(error instanceof InvalidReportError)) {
        throw error;
      }

      const quotedText = JSON.stringify(
        createExcerpt(text, QUOTED_TEXT_LENGTH),
      );
      invalidLines.push({
        lineNumber,
        reason: `${error.message}: ${quotedText}`,
      });
    }
  }

  const unknownStationLines = await storeObservations(db, observations);

  return {
    importedCount: observations.length - unknownStationLines.length,
    invalidLines,
    unknownStationLines,
  };
}

import { gte, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { airports } from "../../db/schema/airports.ts";
import { weatherObservations } from "../../db/schema/weather.ts";
import {
  parseWeatherFile,
  type NumberedObservation,
  type SkippedLine,
} from "../../domain/weather/parse-weather-file.ts";

/** Keeps an insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5_000;

export interface WeatherImportResult {
  /** Valid reports from known airports, including those that a later report supersedes. */
  importedCount: number;
  invalidLines: SkippedLine[];
  unknownStationLines: SkippedLine[];
}

type ObservationRow = typeof weatherObservations.$inferInsert;

/** A station can still report under its airport's former code. */
async function loadIcaoByStation(db: Database): Promise<Map<string, string>> {
  const rows = await db
    .select({ icao: airports.icao, formerIcao: airports.formerIcao })
    .from(airports);

  return new Map([
    ...rows.map(({ icao, formerIcao }) => [formerIcao ?? icao, icao] as const),
    ...rows.map(({ icao }) => [icao, icao] as const),
  ]);
}

/** At equal times the later line wins, because a correction repeats the original's time. */
function selectLatestPerAirport(
  observations: NumberedObservation[],
  icaoByStation: Map<string, string>,
): ObservationRow[] {
  const rowsByIcao = new Map<string, ObservationRow>();

  for (const { station, observedAt, summary, metar } of observations) {
    const airportIcao = icaoByStation.get(station);
    if (airportIcao === undefined) {
      continue;
    }

    const previousRow = rowsByIcao.get(airportIcao);
    if (!previousRow || observedAt >= previousRow.observedAt) {
      rowsByIcao.set(airportIcao, { airportIcao, observedAt, summary, metar });
    }
  }

  return [...rowsByIcao.values()];
}

/** An older observation does not replace a stored one. */
async function saveObservations(
  db: Database,
  rows: ObservationRow[],
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await db
      .insert(weatherObservations)
      .values(rows.slice(offset, offset + INSERT_BATCH_SIZE))
      .onConflictDoUpdate({
        target: weatherObservations.airportIcao,
        set: {
          observedAt: sql`excluded.observed_at`,
          summary: sql`excluded.summary`,
          metar: sql`excluded.metar`,
        },
        setWhere: gte(
          sql`excluded.observed_at`,
          weatherObservations.observedAt,
        ),
      });
  }
}

function listUnknownStations(
  observations: NumberedObservation[],
  icaoByStation: Map<string, string>,
): SkippedLine[] {
  return observations
    .filter(({ station }) => !icaoByStation.has(station))
    .map(({ lineNumber, station }) => ({
      lineNumber,
      reason: `station ${station} is not in the airport table`,
    }));
}

/** Imports the METAR and SPECI reports in `fileText`. */
export async function importWeather(
  db: Database,
  fileText: string,
  now: Date,
): Promise<WeatherImportResult> {
  const { observations, invalidLines } = parseWeatherFile(fileText, now);
  const icaoByStation = await loadIcaoByStation(db);

  await saveObservations(
    db,
    selectLatestPerAirport(observations, icaoByStation),
  );

  const unknownStationLines = listUnknownStations(observations, icaoByStation);
  return {
    importedCount: observations.length - unknownStationLines.length,
    invalidLines,
    unknownStationLines,
  };
}

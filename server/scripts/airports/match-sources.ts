import type { AirportsDataRow, OurAirportsRow } from "./csv-files.ts";

/** About 6 nm. Codes are reassigned, so an equal code alone does not identify an airport. */
const MAX_MATCH_DISTANCE_DEGREES = 0.1;

const ADDED_US_TYPES = [
  "large_airport",
  "medium_airport",
  "heliport",
  "seaplane_base",
];

export interface MatchedSources {
  matches: Map<AirportsDataRow, OurAirportsRow>;
  /** The open US landing sites that only OurAirports lists. */
  additions: OurAirportsRow[];
}

/** An equirectangular approximation, in degrees of latitude. */
export function estimateDistanceDegrees(
  airport: AirportsDataRow,
  row: OurAirportsRow,
): number {
  return Math.hypot(
    airport.lat - row.latitude_deg,
    (airport.lon - row.longitude_deg) * Math.cos((airport.lat * Math.PI) / 180),
  );
}

export function isSamePosition(
  airport: AirportsDataRow,
  row: OurAirportsRow,
): boolean {
  return estimateDistanceDegrees(airport, row) < MAX_MATCH_DISTANCE_DEGREES;
}

function isSameAirport(airport: AirportsDataRow, row: OurAirportsRow): boolean {
  return (
    isSamePosition(airport, row) ||
    (airport.iata !== "" && airport.iata === row.iata_code)
  );
}

function groupByCode(rows: OurAirportsRow[]): Map<string, OurAirportsRow[]> {
  const rowsByCode = new Map<string, OurAirportsRow[]>();
  for (const row of rows) {
    const codes = [row.icao_code, row.gps_code, row.local_code, row.ident];
    for (const code of new Set(codes.filter(Boolean))) {
      rowsByCode.set(code, [...(rowsByCode.get(code) ?? []), row]);
    }
  }

  return rowsByCode;
}

export function matchSources(
  airports: AirportsDataRow[],
  ourAirportsRows: OurAirportsRow[],
): MatchedSources {
  const openRows = ourAirportsRows.filter((row) => row.type !== "closed");
  const rowsByCode = groupByCode(openRows);

  const matches = new Map<AirportsDataRow, OurAirportsRow>();
  for (const airport of airports) {
    const match = [airport.icao, airport.lid]
      .flatMap((code) => rowsByCode.get(code) ?? [])
      .find((row) => isSameAirport(airport, row));
    if (match) {
      matches.set(airport, match);
    }
  }

  const matchedRows = new Set(matches.values());
  const additions = openRows.filter(
    (row) =>
      row.iso_country === "US" &&
      ADDED_US_TYPES.includes(row.type) &&
      !matchedRows.has(row),
  );

  return { matches, additions };
}

import type { AirportsDataRow, OurAirportsRow } from "./csv-files.ts";
import { estimateDistanceDegrees } from "./match-sources.ts";

/** A facility code, or OurAirports' own identifier for a site that has none, such as US-1413. */
const CODE_PATTERN = /^([A-Z0-9]{4}|US-\d+)$/;

/** As in airportsdata, a three-character FAA code takes a K prefix. */
function listCodeCandidates(row: OurAirportsRow): string[] {
  return [row.icao_code, row.local_code, row.gps_code, row.ident]
    .map((code) => (code.length === 3 ? `K${code}` : code))
    .filter((code) => CODE_PATTERN.test(code));
}

/** OurAirports has no time zones. Most zone boundaries are state lines, so the airport must be in the same state. */
function findNearestAirport(
  usAirports: AirportsDataRow[],
  row: OurAirportsRow,
): AirportsDataRow {
  const stateAirports = usAirports.filter(({ subd }) => subd === row.region);

  return (stateAirports.length > 0 ? stateAirports : usAirports).reduce(
    (nearest, airport) =>
      estimateDistanceDegrees(airport, row) <
      estimateDistanceDegrees(nearest, row)
        ? airport
        : nearest,
  );
}

/** Converts `rows` to airportsdata's form. Omits a row whose every code now belongs to another site. */
export function createAdditions(
  airports: AirportsDataRow[],
  rows: OurAirportsRow[],
): Map<AirportsDataRow, OurAirportsRow> {
  const usAirports = airports.filter(({ country }) => country === "US");
  const usedCodes = new Set(airports.map(({ icao }) => icao));
  const usedFaaCodes = new Set(airports.map(({ lid }) => lid));
  const additions = new Map<AirportsDataRow, OurAirportsRow>();

  for (const row of rows) {
    const icao = listCodeCandidates(row).find((code) => !usedCodes.has(code));
    if (icao === undefined) {
      continue;
    }

    const faaCode = row.local_code || row.gps_code || row.ident;
    const addition = {
      icao,
      iata: row.iata_code,
      lid: usedFaaCodes.has(faaCode) ? "" : faaCode,
      name: row.name,
      city: row.municipality,
      subd: row.region,
      country: row.iso_country,
      tz: findNearestAirport(usAirports, row).tz,
      lat: row.latitude_deg,
      lon: row.longitude_deg,
    };

    usedCodes.add(icao);
    usedFaaCodes.add(faaCode);
    additions.set(addition, row);
  }

  return additions;
}

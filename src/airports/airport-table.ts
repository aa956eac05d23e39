import type { Airport } from "../api/generated";

type Area = [region: string, country: string, timeZone: string];

/** server/scripts/build-airport-table.ts defines the format. */
export interface AirportTable {
  areas: Area[];
  rows: string[];
}

export interface AirportRecord {
  airport: Airport;
  /** ICAO, FAA, IATA, former ICAO and former IATA code. A missing one is empty. */
  codes: string[];
}

/** `require` defers evaluating the 2 MB table until the first call. An import would evaluate it at app start. */
export function loadAirportTable(): AirportTable {
  return require("../../server/data/airports.json");
}

function getArea({ areas }: AirportTable, row: string): Area {
  const area = areas[Number(row.slice(row.lastIndexOf("|") + 1))];
  if (!area) {
    throw new Error(`airport row "${row}" has an invalid areaIndex`);
  }

  return area;
}

/** The row's codes, name, city and region. It runs for every row, so it avoids the cost of `split`. */
export function getSearchableText(table: AirportTable, row: string): string {
  const lngOffset = row.lastIndexOf("|", row.lastIndexOf("|") - 1);
  const latOffset = row.lastIndexOf("|", lngOffset - 1);

  return row.slice(0, latOffset + 1) + getArea(table, row)[0];
}

export function parseAirportRow(
  table: AirportTable,
  row: string,
): AirportRecord {
  const fields = row.split("|");
  const [icao = "", displayCode, ...otherCodes] = fields.slice(0, 6);
  const [name = "", city = ""] = fields.slice(6);
  const [region, , timeZone] = getArea(table, row);

  return {
    airport: {
      icao,
      displayCode: displayCode || icao,
      name,
      city,
      region,
      timeZone,
    },
    codes: [icao, ...otherCodes],
  };
}

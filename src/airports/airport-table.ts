import type { Airport } from "../api/generated";

type Group = [
  region: string,
  timeZone: string,
  kind: Airport["kind"],
  sizeRank: number,
  otherRegion: string,
];

/** server/scripts/build-airport-table.ts defines the format. */
export interface AirportTable {
  groups: Group[];
  rows: string[];
}

export interface AirportRecord {
  airport: Airport;
  /** The ICAO, FAA and IATA codes, then former ones. A missing one is empty. */
  codes: string[];
}

/** `require` defers evaluating the 2 MB table until the first call. An import would evaluate it at app start. */
export function loadAirportTable(): AirportTable {
  return require("../../server/data/airports.json");
}

function getGroup({ groups }: AirportTable, row: string): Group {
  const group = groups[Number(row.slice(row.lastIndexOf("|") + 1))];
  if (!group) {
    throw new Error(`airport row "${row}" has an invalid groupIndex`);
  }

  return group;
}

/** From 0 for a private heliport to 6 for a large airport. */
export function getSizeRank(table: AirportTable, row: string): number {
  const [, , , sizeRank] = getGroup(table, row);
  return sizeRank;
}

/** The row's codes, names, kind and regions. It runs for every row, so it avoids the cost of `split`. */
export function getSearchableText(table: AirportTable, row: string): string {
  const [region, , kind, , otherRegion] = getGroup(table, row);
  const fields = row.slice(0, row.lastIndexOf("|")).replaceAll("#", " ");

  return `${fields}|${kind === "airport" ? "" : kind}|#${region}#${otherRegion}#`;
}

export function parseAirportRow(
  table: AirportTable,
  row: string,
): AirportRecord {
  const fields = row.split("|");
  const [icao = "", displayCode, ...otherCodes] = fields.slice(0, 6);
  const [name = "", city = ""] = fields.slice(6);
  const [region, timeZone, kind] = getGroup(table, row);

  return {
    airport: {
      icao,
      displayCode: displayCode || icao,
      kind,
      name,
      city,
      region,
      timeZone,
    },
    codes: [icao, ...otherCodes.join(";").split(";")],
  };
}

/**
 * Builds data/airports.json, which the server loads into its database and the app bundles, from
 * data/airports.csv (airportsdata) and data/ourairports.csv.
 *
 *   groups: [region, timeZone, kind, sizeRank, otherRegion][]
 *   rows:   "icao|displayCode|faaCode|iata|formerIcao|otherCodes|name|city|aliases|groupIndex"[]
 *
 * A code that equals `icao` is left empty, and a semicolon separates the items of a list. Rows are
 * ordered by size, so a search can stop at its first matches.
 *
 * Only the server needs every position, so they go to data/airport-positions.json as
 * { icao: [lat, lng] }. The app's range chart gets the public airports, largest first, from
 * data/airport-landmarks.json as [displayCode, lat, lng][].
 */
import { writeFile } from "node:fs/promises";
import { createAdditions } from "./airports/create-additions.ts";
import {
  DATA_DIRECTORY,
  readAirportsData,
  readOurAirportsExtract,
} from "./airports/csv-files.ts";
import { matchSources } from "./airports/match-sources.ts";
import { mergeAirport, type MergedAirport } from "./airports/merge-airport.ts";

const COORDINATE_DECIMALS = 4;
const LANDMARK_COORDINATE_DECIMALS = 2;
const MIN_LANDMARK_SIZE_RANK = 2;

async function mergeSources(): Promise<MergedAirport[]> {
  const airports = await readAirportsData();
  const { matches, additions } = matchSources(
    airports,
    await readOurAirportsExtract(),
  );
  const addedAirports = createAdditions(airports, additions);

  const allAirports = [...airports, ...addedAirports.keys()];
  const currentCodes = new Set(allAirports.map(({ icao }) => icao));

  return allAirports.map((airport) =>
    mergeAirport(
      airport,
      matches.get(airport) ?? addedAirports.get(airport),
      currentCodes,
    ),
  );
}

function calculateProminence(airport: MergedAirport): number {
  return (
    airport.sizeRank * 8 +
    (airport.country === "US" ? 4 : 0) +
    (airport.isInCity ? 2 : 0) +
    (airport.name.includes("International") ? 1 : 0)
  );
}

function formatGroup({
  subd,
  tz,
  kind,
  sizeRank,
  otherRegion,
}: MergedAirport): string {
  return JSON.stringify([subd, tz, kind, sizeRank, otherRegion]);
}

function formatRow(airport: MergedAirport, groupIndex: number): string {
  const omitIcao = (code: string): string =>
    code === airport.icao ? "" : code;

  const fields = [
    airport.icao,
    omitIcao(airport.displayCode),
    omitIcao(airport.lid),
    airport.iata,
    airport.formerIcao,
    airport.otherCodes.join(";"),
    airport.name,
    airport.city,
    airport.aliases.join(";"),
    groupIndex,
  ];
  if (/[|\n]/.test(fields.join(""))) {
    throw new Error(`a field of ${airport.icao} contains a separator`);
  }

  return fields.join("|");
}

function formatPosition(
  { lat, lon }: MergedAirport,
  decimalCount: number,
): number[] {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(decimalCount)));
}

const airports = (await mergeSources()).sort(
  (left, right) => calculateProminence(right) - calculateProminence(left),
);

const groups = [...new Set(airports.map(formatGroup))];
const rows = airports.map((airport) =>
  formatRow(airport, groups.indexOf(formatGroup(airport))),
);

await writeFile(
  new URL("airports.json", DATA_DIRECTORY),
  `{"groups":[${groups.join(",")}],"rows":${JSON.stringify(rows)}}\n`,
);

const positions = airports.map((airport) => [
  airport.icao,
  formatPosition(airport, COORDINATE_DECIMALS),
]);
await writeFile(
  new URL("airport-positions.json", DATA_DIRECTORY),
  `${JSON.stringify(Object.fromEntries(positions))}\n`,
);

const landmarks = airports
  .filter(({ sizeRank }) => sizeRank >= MIN_LANDMARK_SIZE_RANK)
  .map((airport) => [
    airport.displayCode,
    ...formatPosition(airport, LANDMARK_COORDINATE_DECIMALS),
  ]);
await writeFile(
  new URL("airport-landmarks.json", DATA_DIRECTORY),
  `${JSON.stringify(landmarks)}\n`,
);

console.log(`Wrote ${rows.length} airports.`);

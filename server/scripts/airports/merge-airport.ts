import type { AirportsDataRow, OurAirportsRow } from "./csv-files.ts";
import { isSamePosition } from "./match-sources.ts";
import { correctSpelling, listAliases, listOtherCodes } from "./names.ts";

export interface MergedAirport extends AirportsDataRow {
  kind: "airport" | "heliport" | "seaplane_base";
  displayCode: string;
  /** The code that the server still accepts for this airport, or empty. */
  formerIcao: string;
  otherCodes: string[];
  aliases: string[];
  /** The state that the airport lies in, if it serves a city in another, or empty. */
  otherRegion: string;
  /** False for an airport that lies outside the city that it is listed under. */
  isInCity: boolean;
  /** From 0 for a private heliport to 6 for a large airport. */
  sizeRank: number;
}

function getKind(row: OurAirportsRow | undefined): MergedAirport["kind"] {
  return row?.type === "heliport" || row?.type === "seaplane_base"
    ? row.type
    : "airport";
}

function calculateSizeRank(
  airport: AirportsDataRow,
  row: OurAirportsRow | undefined,
): number {
  const hasScheduledService = row?.scheduled_service === "yes";
  if (row?.type === "large_airport") {
    return 6;
  }
  if (row?.type === "medium_airport") {
    return hasScheduledService ? 5 : 4;
  }

  // The FAA gives three-character codes to public-use facilities.
  const isPublic = airport.iata !== "" || airport.lid.length === 3;

  return [getKind(row) === "airport", isPublic, hasScheduledService].filter(
    Boolean,
  ).length;
}

/** A US field with no official ICAO code has a K prefix in `icao`. Its FAA code contains a digit. */
function getDisplayCode({ icao, lid }: AirportsDataRow): string {
  return icao === `K${lid}` && /\d/.test(lid) ? lid : icao;
}

/** OurAirports keeps a row's `ident` when its code changes. */
function getFormerIcao(ident: string, currentCodes: Set<string>): string {
  return /^[A-Z0-9]{4}$/.test(ident) && !currentCodes.has(ident) ? ident : "";
}

/** airportsdata is miles off for some large airports, such as Brussels. */
function selectPosition(
  airport: AirportsDataRow,
  row: OurAirportsRow | undefined,
): { lat: number; lon: number } {
  return row?.type === "large_airport" && !isSamePosition(airport, row)
    ? { lat: row.latitude_deg, lon: row.longitude_deg }
    : { lat: airport.lat, lon: airport.lon };
}

/** `airport` supplies the codes, position and time zone, and `row` the size and the other names. */
export function mergeAirport(
  airport: AirportsDataRow,
  row: OurAirportsRow | undefined,
  currentCodes: Set<string>,
): MergedAirport {
  const name = correctSpelling(airport.name, row?.name);
  const city = correctSpelling(airport.city, row?.municipality);
  const formerIcao = getFormerIcao(row?.ident ?? "", currentCodes);

  const { icao, lid, iata } = airport;
  const listedCodes = [icao, lid, iata, formerIcao, `K${lid}`];
  const otherCodes = [...new Set(row ? listOtherCodes(row) : [])].filter(
    (code) => !listedCodes.includes(code),
  );

  return {
    ...airport,
    ...selectPosition(airport, row),
    name,
    city,
    kind: getKind(row),
    displayCode: getDisplayCode(airport),
    formerIcao,
    otherCodes,
    aliases: row ? listAliases(row, `${name} ${city}`) : [],
    otherRegion:
      row?.iso_country === "US" && row.region !== airport.subd
        ? row.region
        : "",
    isInCity: row?.municipality === city,
    sizeRank: calculateSizeRank(airport, row),
  };
}

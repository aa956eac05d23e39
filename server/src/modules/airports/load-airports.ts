import { readFile } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Database } from "../../db/database.ts";
import { airportKind, type AirportRow } from "../../db/schema/airports.ts";

const DATA_DIRECTORY = new URL("../../../data/", import.meta.url);

// scripts/build-airport-table.ts defines the format of both files.
const tableSchema = z.object({
  groups: z.array(
    z.tuple([
      z.string(),
      z.string(),
      z.enum(airportKind.enumValues),
      z.int(),
      z.string(),
    ]),
  ),
  rows: z.array(z.string()),
});
const positionsSchema = z.record(z.string(), z.tuple([z.number(), z.number()]));

async function readDataFile(fileName: string): Promise<unknown> {
  return JSON.parse(await readFile(new URL(fileName, DATA_DIRECTORY), "utf8"));
}

async function readAirports(): Promise<AirportRow[]> {
  const { groups, rows } = tableSchema.parse(
    await readDataFile("airports.json"),
  );
  const positions = positionsSchema.parse(
    await readDataFile("airport-positions.json"),
  );

  return rows.map((row) => {
    const [
      icao = "",
      displayCode,
      faaCode = "",
      iata = "",
      formerIcao = "",
      ,
      name = "",
      city = "",
      ,
      groupIndex,
    ] = row.split("|");
    const group = groups[Number(groupIndex)];
    const position = positions[icao];
    if (!group || !position) {
      throw new Error(`airport row "${row}" has no group or no position`);
    }

    const [region, timeZone, kind] = group;
    const [lat, lng] = position;

    return {
      icao,
      displayCode: displayCode || icao,
      formerIcao: formerIcao || null,
      otherCodes: [faaCode, iata, formerIcao].filter((code) => code !== ""),
      kind,
      name,
      city,
      region,
      lat,
      lng,
      timeZone,
    };
  });
}

/** One JSON parameter, because a statement cannot have a parameter for each of the values. */
async function upsertAirports(db: Database, rows: AirportRow[]): Promise<void> {
  await db.execute(sql`
    insert into airports (icao, display_code, former_icao, other_codes, kind, name, city, region, lat, lng, time_zone)
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as airport (
      icao text, "displayCode" text, "formerIcao" text, "otherCodes" text[], kind airport_kind,
      name text, city text, region text, lat float, lng float, "timeZone" text
    )
    on conflict (icao) do update set
      display_code = excluded.display_code, former_icao = excluded.former_icao,
      other_codes = excluded.other_codes, kind = excluded.kind,
      name = excluded.name, city = excluded.city, region = excluded.region, lat = excluded.lat,
      lng = excluded.lng, time_zone = excluded.time_zone`);
}

/** Loads the bundled table. Airports that it no longer lists stay, because jobs refer to them. */
export async function loadAirports(db: Database): Promise<void> {
  await upsertAirports(db, await readAirports());
  await db.execute(sql`vacuum analyze airports`);
}

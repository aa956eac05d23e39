import { readFile } from "node:fs/promises";
import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";

const AIRPORT_TABLE_URL = new URL(
  "../../../data/airports.json",
  import.meta.url,
);

/**
 * Upserts the bundled table; scripts/build-airport-table.ts defines its format.
 * Airports that the file no longer lists stay, because jobs refer to them.
 */
export async function loadAirports(db: Database): Promise<void> {
  const tableJson = await readFile(AIRPORT_TABLE_URL, "utf8");

  await db.execute(sql`
    with source as (select ${tableJson}::jsonb as document),
    areas as (
      select position - 1 as area_index, area ->> 0 as region, area ->> 2 as time_zone
      from source, jsonb_array_elements(document -> 'areas') with ordinality as element (area, position)
    ),
    rows as (
      select string_to_array(row_text, '|') as fields
      from source, jsonb_array_elements_text(document -> 'rows') as row_text
    )
    insert into airports (icao, display_code, former_icao, name, city, lat, lng, region, time_zone)
    select
      fields[1], coalesce(nullif(fields[2], ''), fields[1]), nullif(fields[5], ''), fields[7], fields[8],
      fields[9]::float, fields[10]::float, region, time_zone
    from rows join areas on area_index = fields[11]::integer
    on conflict (icao) do update set
      display_code = excluded.display_code, former_icao = excluded.former_icao, name = excluded.name,
      city = excluded.city, lat = excluded.lat, lng = excluded.lng, region = excluded.region,
      time_zone = excluded.time_zone`);

  await db.execute(sql`vacuum analyze airports`);
}

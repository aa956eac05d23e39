import type { Database } from "../../db/database.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { resolveAirportField } from "../../services/airports/find-airport.ts";

export async function resolveBaseColumns(
  db: Database,
  icao: string,
): Promise<Pick<MechanicProfileRow, "baseAirport" | "baseLat" | "baseLng">> {
  const airport = await resolveAirportField(db, "baseAirport", icao);
  return {
    baseAirport: airport.icao,
    baseLat: airport.lat,
    baseLng: airport.lng,
  };
}

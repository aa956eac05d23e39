import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { aircraft, type AircraftRow } from "../../db/schema/aircraft.ts";

/** Undefined unless the account has saved `tailNumber`. */
export async function lockSavedAircraft(
  db: Database,
  operatorId: string,
  tailNumber: string,
): Promise<AircraftRow | undefined> {
  const [savedAircraft] = await db
    .select()
    .from(aircraft)
    .where(
      and(
        eq(aircraft.operatorId, operatorId),
        eq(aircraft.tailNumber, tailNumber),
      ),
    )
    .for("no key update");
  return savedAircraft;
}

import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { aircraft, type AircraftRow } from "../../db/schema/aircraft.ts";
import { createTailNumberKey } from "../../db/tail-number-key.ts";

/** Undefined unless the account has saved `tailNumber`, with or without its hyphens. */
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
        eq(aircraft.aircraftKey, createTailNumberKey(tailNumber)),
      ),
    )
    .for("no key update");
  return savedAircraft;
}

import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { aircraft, type AircraftRow } from "../../db/schema/aircraft.ts";
import { createTailNumberKey } from "../../db/tail-number-key.ts";

const lockAircraftQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ operatorId: string; tailNumber: string }>,
  ) =>
    db
      .select()
      .from(aircraft)
      .where(
        and(
          eq(aircraft.operatorId, placeholder("operatorId")),
          eq(
            aircraft.aircraftKey,
            createTailNumberKey(placeholder("tailNumber")),
          ),
        ),
      )
      .for("no key update")
      .prepare("lock_saved_aircraft"),
);

/** Undefined unless the account has saved `tailNumber`, with or without its hyphens. */
export async function lockSavedAircraft(
  db: Database,
  operatorId: string,
  tailNumber: string,
): Promise<AircraftRow | undefined> {
  const [savedAircraft] = await lockAircraftQuery(db).execute({
    operatorId,
    tailNumber,
  });
  return savedAircraft;
}

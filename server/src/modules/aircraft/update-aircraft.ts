import { DrizzleQueryError, eq } from "drizzle-orm";
import pg from "pg";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import { getAircraft } from "../../views/aircraft/get-aircraft.ts";
import type { Aircraft } from "../../views/aircraft/schemas.ts";
import type { UpdateAircraftInput } from "./schemas.ts";

function isDuplicateTailNumberError(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === "aircraft_tail_number_key"
  );
}

/** Jobs keep the tail number and type with which they were posted. */
export function updateAircraft(
  context: ServerContext,
  operator: Actor,
  aircraftId: string,
  changes: UpdateAircraftInput,
): Promise<Aircraft> {
  return runInTransaction(context, async ({ db }) => {
    const savedAircraft = await getAircraft(
      db,
      getAccountId(operator),
      aircraftId,
    );
    if (Object.keys(changes).length === 0) {
      return savedAircraft;
    }

    const editMark =
      changes.aircraftType === undefined ? {} : { isTypeEdited: true };
    try {
      await db
        .update(aircraft)
        .set({ ...changes, ...editMark })
        .where(eq(aircraft.id, aircraftId));
    } catch (error) {
      throw isDuplicateTailNumberError(error)
        ? createFieldError(
            "tailNumber",
            "You have already saved this tail number",
          )
        : error;
    }

    return getAircraft(db, getAccountId(operator), aircraftId);
  });
}

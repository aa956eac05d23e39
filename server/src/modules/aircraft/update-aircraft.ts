import { DrizzleQueryError, eq } from "drizzle-orm";
import pg from "pg";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { getAircraft } from "../../services/aircraft/queries.ts";
import type { Aircraft, UpdateAircraftInput } from "./schemas.ts";
import { aircraft } from "../../db/schema/aircraft.ts";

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
    const savedAircraft = await getAircraft(db, operator.id, aircraftId);
    if (Object.keys(changes).length === 0) {
      return savedAircraft;
    }

    try {
      await db.update(aircraft).set(changes).where(eq(aircraft.id, aircraftId));
    } catch (error) {
      throw isDuplicateTailNumberError(error)
        ? createFieldError(
            "tailNumber",
            "You have already saved this tail number",
          )
        : error;
    }

    return getAircraft(db, operator.id, aircraftId);
  });
}

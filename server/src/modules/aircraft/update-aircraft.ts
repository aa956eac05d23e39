import { and, DrizzleQueryError, eq } from "drizzle-orm";
import pg from "pg";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { aircraft, type AircraftRow } from "../../db/schema/aircraft.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { Qualification } from "../../db/schema/mechanics.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createFieldError, createNotFoundError } from "../../errors.ts";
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

async function lockAircraft(
  db: Database,
  operatorId: string,
  aircraftId: string,
): Promise<AircraftRow> {
  const [savedAircraft] = await db
    .select()
    .from(aircraft)
    .where(
      and(eq(aircraft.operatorId, operatorId), eq(aircraft.id, aircraftId)),
    )
    .for("update");
  if (!savedAircraft) {
    throw createNotFoundError("Aircraft");
  }

  return savedAircraft;
}

async function saveAircraftType(
  db: Database,
  aircraftId: string,
  aircraftType: string | null,
): Promise<void> {
  await db
    .update(aircraft)
    .set({ aircraftType, isTypeEdited: true })
    .where(eq(aircraft.id, aircraftId));
}

async function saveRequirements(
  db: Database,
  aircraftId: string,
  requiredQualifications: Qualification[],
): Promise<void> {
  await db
    .update(aircraft)
    .set({ requiredQualifications, areRequirementsEdited: true })
    .where(eq(aircraft.id, aircraftId));
}

async function saveTailNumber(
  db: Database,
  aircraftId: string,
  tailNumber: string,
): Promise<void> {
  try {
    await db
      .update(aircraft)
      .set({ tailNumber })
      .where(eq(aircraft.id, aircraftId));
  } catch (error) {
    throw isDuplicateTailNumberError(error)
      ? createFieldError(
          "tailNumber",
          "You have already saved this tail number",
        )
      : error;
  }
}

/** The jobs still show the tail number with which they were posted. */
async function keepJobsWithAircraft(
  db: Database,
  { operatorId, aircraftKey }: AircraftRow,
  correctedTailNumber: string,
): Promise<void> {
  await db
    .update(jobs)
    .set({ correctedTailNumber })
    .where(
      and(eq(jobs.operatorId, operatorId), eq(jobs.aircraftKey, aircraftKey)),
    );
}

export function updateAircraft(
  context: ServerContext,
  operator: Actor,
  aircraftId: string,
  { tailNumber, aircraftType, requiredQualifications }: UpdateAircraftInput,
): Promise<Aircraft> {
  const operatorId = getAccountId(operator);

  return runInTransaction(context, async ({ db }) => {
    const savedAircraft = await lockAircraft(db, operatorId, aircraftId);

    if (aircraftType !== undefined) {
      await saveAircraftType(db, aircraftId, aircraftType);
    }
    if (requiredQualifications !== undefined) {
      await saveRequirements(db, aircraftId, requiredQualifications);
    }
    if (tailNumber !== undefined && tailNumber !== savedAircraft.tailNumber) {
      await saveTailNumber(db, aircraftId, tailNumber);
      await keepJobsWithAircraft(db, savedAircraft, tailNumber);
    }

    return getAircraft(db, operatorId, aircraftId);
  });
}

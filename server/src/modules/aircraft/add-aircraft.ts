import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { aircraft, type AircraftRow } from "../../db/schema/aircraft.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import { lockSavedAircraft } from "../../services/aircraft/lock-aircraft.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getAircraft } from "../../views/aircraft/get-aircraft.ts";
import type { Aircraft } from "../../views/aircraft/schemas.ts";
import type { AddAircraftInput } from "./schemas.ts";

function assertNoOtherType(
  savedAircraft: AircraftRow,
  aircraftType: string | null,
): void {
  if (
    aircraftType !== null &&
    savedAircraft.aircraftType !== null &&
    aircraftType !== savedAircraft.aircraftType
  ) {
    throw createFieldError(
      "tailNumber",
      `You have already saved this tail number, as ${savedAircraft.aircraftType}`,
    );
  }
}

/** A saved aircraft keeps what `input` leaves empty. Returns the aircraft's id. */
async function upsertAircraft(
  { db, now }: Transaction,
  operatorId: string,
  input: AddAircraftInput,
): Promise<string> {
  const typeColumns =
    input.aircraftType === null
      ? {}
      : { aircraftType: input.aircraftType, isTypeEdited: true };
  const { requiredQualifications } = input;
  const requirementColumns =
    requiredQualifications.length === 0
      ? {}
      : { requiredQualifications, areRequirementsEdited: true };

  const rows = await db
    .insert(aircraft)
    .values({
      operatorId,
      tailNumber: input.tailNumber,
      lastUsedAt: now,
      ...typeColumns,
      ...requirementColumns,
    })
    .onConflictDoUpdate({
      target: [aircraft.operatorId, aircraft.aircraftKey],
      set: { lastUsedAt: now, ...typeColumns, ...requirementColumns },
    })
    .returning({ id: aircraft.id });
  return getFirstRow(rows).id;
}

/** The tail number is the idempotency key, so the request needs no `clientId`. */
export function addAircraft(
  context: ServerContext,
  operator: Actor,
  input: AddAircraftInput,
): Promise<Aircraft> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockActiveUser(db, operator.id);

    const savedAircraft = await lockSavedAircraft(
      db,
      getAccountId(operator),
      input.tailNumber,
    );
    if (savedAircraft) {
      assertNoOtherType(savedAircraft, input.aircraftType);
    }

    const aircraftId = await upsertAircraft(
      transaction,
      getAccountId(operator),
      input,
    );
    return getAircraft(db, getAccountId(operator), aircraftId);
  });
}

import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../../actor.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import {
  getAircraft,
  upsertAircraft,
} from "../../services/aircraft/queries.ts";
import type { AddAircraftInput, Aircraft } from "./schemas.ts";

/** The tail number is the idempotency key, so the request needs no `clientId`. */
export function addAircraft(
  context: ServerContext,
  operator: Actor,
  input: AddAircraftInput,
): Promise<Aircraft> {
  return runInTransaction(context, async ({ db, now }) => {
    await lockActiveUser(db, operator.id);
    const aircraftId = await upsertAircraft(db, operator.id, input, now);
    return getAircraft(db, operator.id, aircraftId);
  });
}

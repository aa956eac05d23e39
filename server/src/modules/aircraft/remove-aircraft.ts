import { and, eq } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { aircraft } from "../../db/schema/aircraft.ts";

/** Succeeds when no row matches, so a repeated request is harmless. The aircraft's jobs stay. */
export async function removeAircraft(
  { db }: ServerContext,
  operator: Actor,
  aircraftId: string,
): Promise<void> {
  await db
    .delete(aircraft)
    .where(
      and(
        eq(aircraft.id, aircraftId),
        eq(aircraft.operatorId, getAccountId(operator)),
      ),
    );
}

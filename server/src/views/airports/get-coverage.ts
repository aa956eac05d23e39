import { and, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  isMechanicAlertable,
  isNotBlocked,
} from "../../services/mechanics/eligibility.ts";
import {
  mechanicProfiles,
  type Qualification,
} from "../../db/schema/mechanics.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import type { Coverage } from "./schemas.ts";

export async function getCoverage(
  { db }: ServerContext,
  { accountId }: Actor,
  icao: string,
  requiredQualifications: Qualification[],
): Promise<Coverage> {
  const { lat, lng } = await getAirport(db, icao);
  const position = { lat: sql`${lat}::float`, lng: sql`${lng}::float` };

  const mechanicCount = await db.$count(
    mechanicProfiles,
    and(
      isMechanicAlertable(position, sql.param(requiredQualifications)),
      accountId === null ? undefined : isNotBlocked(accountId),
    ),
  );
  return { mechanicCount };
}

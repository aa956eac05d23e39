import type { ServerContext } from "../../context.ts";
import { findOnDutyMechanicIds } from "../mechanics/eligibility.ts";
import { getAirport } from "./queries.ts";
import type { Qualification } from "../mechanics/tables.ts";
import type { Coverage } from "./schemas.ts";

export async function getCoverage(
  { db }: ServerContext,
  icao: string,
  requiredQualifications: Qualification[],
): Promise<Coverage> {
  const { lat, lng } = await getAirport(db, icao);
  const mechanicIds = await findOnDutyMechanicIds(db, {
    lat,
    lng,
    requiredQualifications,
  });

  return { mechanicCount: mechanicIds.length };
}

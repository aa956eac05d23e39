import { count, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { isMechanicAlertable } from "../../services/mechanics/eligibility.ts";
import {
  mechanicProfiles,
  type Qualification,
} from "../../db/schema/mechanics.ts";
import { getAirport } from "../../services/airports/find-airport.ts";
import type { Coverage } from "./schemas.ts";

const airportPosition = {
  lat: sql`${sql.placeholder("lat")}::float`,
  lng: sql`${sql.placeholder("lng")}::float`,
};

const coverageQuery = definePreparedQuery((db) =>
  db
    .select({ mechanicCount: count() })
    .from(mechanicProfiles)
    .where(
      isMechanicAlertable(
        airportPosition,
        sql.placeholder("requiredQualifications"),
      ),
    )
    .prepare("get_coverage"),
);

export async function getCoverage(
  { db }: ServerContext,
  icao: string,
  requiredQualifications: Qualification[],
): Promise<Coverage> {
  const { lat, lng } = await getAirport(db, icao);

  return getFirstRow(
    await coverageQuery(db).execute({ lat, lng, requiredQualifications }),
  );
}

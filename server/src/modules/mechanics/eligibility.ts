import { and, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import {
  calculateDistanceNm,
  createProjectedCircle,
  type SqlPosition,
} from "../airports/distance.ts";
import { mechanicProfiles, type Qualification } from "./tables.ts";

export const basePosition: SqlPosition = {
  lat: mechanicProfiles.baseLat,
  lng: mechanicProfiles.baseLng,
};

/** The one definition of "eligible", as a condition on `mechanicProfiles`. */
export function isMechanicEligible(
  airportPosition: SqlPosition,
  requiredQualifications: SQLWrapper,
): SQL<boolean> {
  return sql<boolean>`(
    ${mechanicProfiles.status} = 'approved'
    and ${mechanicProfiles.approvedQualifications} @> ${requiredQualifications}
    and ${calculateDistanceNm(basePosition, airportPosition)} <= ${mechanicProfiles.radiusNm}
  )`;
}

const onDutyMechanicsQuery = definePreparedQuery((db) => {
  const position = {
    lat: sql`${sql.placeholder("lat")}::float`,
    lng: sql`${sql.placeholder("lng")}::float`,
  };
  const coverageArea = createProjectedCircle(
    basePosition,
    mechanicProfiles.radiusNm,
  );

  return db
    .select({ userId: mechanicProfiles.userId })
    .from(mechanicProfiles)
    .where(
      and(
        sql`${coverageArea} && ${createProjectedCircle(position, sql`0`)}`,
        mechanicProfiles.onDuty,
        isMechanicEligible(position, sql.placeholder("requiredQualifications")),
      ),
    )
    .prepare("find_on_duty_mechanics");
});

/** The eligible, on-duty mechanics: those who receive an alert and count as coverage. */
export async function findOnDutyMechanicIds(
  db: Database,
  criteria: {
    lat: number;
    lng: number;
    requiredQualifications: Qualification[];
  },
): Promise<string[]> {
  const rows = await onDutyMechanicsQuery(db).execute(criteria);
  return rows.map((row) => row.userId);
}

import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import {
  calculateDistanceNm,
  createProjectedCircle,
  type SqlPosition,
} from "../../db/geography.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";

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

/** The eligible, on-duty mechanics: those who receive an alert and count as coverage. */
export function isMechanicAlertable(
  airportPosition: SqlPosition,
  requiredQualifications: SQLWrapper,
): SQL<boolean> {
  const coverageArea = createProjectedCircle(
    basePosition,
    mechanicProfiles.radiusNm,
  );

  return sql<boolean>`(
    ${coverageArea} && ${createProjectedCircle(airportPosition, sql`0`)}
    and ${mechanicProfiles.onDuty}
    and ${isMechanicEligible(airportPosition, requiredQualifications)}
  )`;
}

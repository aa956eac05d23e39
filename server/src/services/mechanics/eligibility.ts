import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import {
  calculateDistanceNm,
  createProjectedCircle,
  type SqlPosition,
} from "../../db/geography.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";

export const basePosition: SqlPosition = {
  lat: mechanicProfiles.baseLat,
  lng: mechanicProfiles.baseLng,
};

/** Approved, with every required qualification. A condition on `mechanicProfiles`. */
export function isMechanicQualified(
  requiredQualifications: SQLWrapper,
): SQL<boolean> {
  // The planner expects a bare @> to match 0.5% of the rows, and then sorts a table scan instead of reading an index in order.
  return sql<boolean>`(
    ${mechanicProfiles.status} = 'approved'
    and coalesce(${mechanicProfiles.approvedQualifications} @> ${requiredQualifications}, false)
  )`;
}

export function isWithinRadius(airportPosition: SqlPosition): SQL<boolean> {
  return sql<boolean>`${calculateDistanceNm(basePosition, airportPosition)} <= ${mechanicProfiles.radiusNm}`;
}

/** False if either the account or the mechanic of the `mechanicProfiles` row has blocked the other. */
export function isNotBlocked(accountId: SQLWrapper | string): SQL<boolean> {
  // In this form a list of one job's mechanics reads the blocks once.
  return sql<boolean>`${mechanicProfiles.userId} <> all(array(
    select ${blocks.mechanicId} from ${blocks} where ${blocks.operatorId} = ${accountId}
  ))`;
}

/** True for every on-duty mechanic within their radius of `airportPosition`. An index can evaluate it. */
export function isOnDutyNear(airportPosition: SqlPosition): SQL<boolean> {
  const coverageArea = createProjectedCircle(
    basePosition,
    mechanicProfiles.radiusNm,
  );

  return sql<boolean>`(
    ${coverageArea} && ${createProjectedCircle(airportPosition, sql`0`)}
    and ${mechanicProfiles.onDuty}
  )`;
}

/** The qualified, on-duty mechanics within their radius: those who receive an alert and count as coverage. */
export function isMechanicAlertable(
  airportPosition: SqlPosition,
  requiredQualifications: SQLWrapper,
): SQL<boolean> {
  return sql<boolean>`(
    ${isOnDutyNear(airportPosition)}
    and ${isMechanicQualified(requiredQualifications)}
    and ${isWithinRadius(airportPosition)}
  )`;
}

import { sql, type SQL, type SQLWrapper } from "drizzle-orm";

const EARTH_RADIUS_NM = 3_440.065;
const NM_PER_DEGREE_OF_LATITUDE = (EARTH_RADIUS_NM * Math.PI) / 180;

export interface SqlPosition {
  lat: SQLWrapper;
  lng: SQLWrapper;
}

/** Great-circle distance by the haversine formula. */
export function calculateDistanceNm(
  from: SqlPosition,
  to: SqlPosition,
): SQL<number> {
  return sql<number>`(${sql.raw(String(2 * EARTH_RADIUS_NM))} * asin(least(1, sqrt(
    sind((${to.lat} - ${from.lat}) / 2) ^ 2 + cosd(${from.lat}) * cosd(${to.lat}) * sind((${to.lng} - ${from.lng}) / 2) ^ 2
  ))))`;
}

/** An indexable condition that holds for every position within `radiusNm` of `center`. */
export function isWithinLatitudeBand(
  position: SqlPosition,
  center: SqlPosition,
  radiusNm: SQLWrapper,
): SQL {
  const bandDegrees = sql`${radiusNm} / ${sql.raw(String(NM_PER_DEGREE_OF_LATITUDE))}::float`;
  return sql`${position.lat} between ${center.lat} - ${bandDegrees} and ${center.lat} + ${bandDegrees}`;
}

/**
 * A circle around `center`, projected onto the equatorial plane for a GiST index. The projection
 * lengthens no distance, so the circle contains every position within `radiusNm`, across 180° too.
 */
export function createProjectedCircle(
  center: SqlPosition,
  radiusNm: SQLWrapper,
): SQL {
  const axisDistanceNm = sql`${sql.raw(String(EARTH_RADIUS_NM))} * cosd(${center.lat})`;
  return sql`circle(point(${axisDistanceNm} * cosd(${center.lng}), ${axisDistanceNm} * sind(${center.lng})), ${radiusNm})`;
}

/** A point on the unit sphere, as a `cube`. A GiST index on it returns rows by `<->`, nearest first. */
export function createSpherePoint({ lat, lng }: SqlPosition): SQL {
  return sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;
}

import type { Coordinates } from "../../device/interfaces";

const EARTH_RADIUS_MILES = 3958.8;

/** `x` increases to the east and `y` to the south. */
export interface Point {
  x: number;
  y: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The offset in miles of `position` from `origin`, at its great-circle distance and initial bearing. */
export function projectPosition(
  origin: Coordinates,
  position: Coordinates,
): Point {
  const originLat = convertToRadians(origin.lat);
  const lat = convertToRadians(position.lat);
  const lngDelta = convertToRadians(position.lng - origin.lng);

  const east = Math.sin(lngDelta) * Math.cos(lat);
  const north =
    Math.cos(originLat) * Math.sin(lat) -
    Math.sin(originLat) * Math.cos(lat) * Math.cos(lngDelta);
  const up =
    Math.sin(originLat) * Math.sin(lat) +
    Math.cos(originLat) * Math.cos(lat) * Math.cos(lngDelta);

  const bearing = Math.atan2(east, north);
  const distanceMiles =
    Math.atan2(Math.hypot(east, north), up) * EARTH_RADIUS_MILES;

  return {
    x: distanceMiles * Math.sin(bearing),
    y: -distanceMiles * Math.cos(bearing),
  };
}

import type { Coordinates } from "../../../../device/interfaces";

export const CHART_HEIGHT = 180;
export const RING_SPACING = 44;

/** The farthest that the two markers can be apart and still fit on the smallest phone. */
const MAX_MARKER_SEPARATION = { x: 170, y: 116 };

const MIN_RING_INTERVAL_MILES = 0.1;

/** In points from the center of the chart. `y` increases downward. */
export interface ChartPoint {
  x: number;
  y: number;
}

interface RangeChartLayout {
  airportPoint: ChartPoint;
  mechanicPoint: ChartPoint;
  ringIntervalMiles: number;
}

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The initial great-circle bearing, clockwise from true north. */
function calculateBearingRadians(from: Coordinates, to: Coordinates): number {
  const fromLat = convertToRadians(from.lat);
  const toLat = convertToRadians(to.lat);
  const lngDelta = convertToRadians(to.lng - from.lng);

  return Math.atan2(
    Math.sin(lngDelta) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta),
  );
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundUpInterval(miles: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(miles));
  const factor = [1, 2, 5].find((step) => step * magnitude >= miles) ?? 10;

  return factor * magnitude;
}

/** Centers both markers, north up, at the largest scale that keeps them in view. */
export function calculateRangeChartLayout(
  airportPosition: Coordinates,
  mechanicPosition: Coordinates,
  distanceMiles: number,
): RangeChartLayout {
  const bearing = calculateBearingRadians(airportPosition, mechanicPosition);
  const eastMiles = distanceMiles * Math.sin(bearing);
  const southMiles = -distanceMiles * Math.cos(bearing);

  const minMilesPerPoint = Math.max(
    Math.abs(eastMiles) / MAX_MARKER_SEPARATION.x,
    Math.abs(southMiles) / MAX_MARKER_SEPARATION.y,
  );
  const ringIntervalMiles = roundUpInterval(
    Math.max(minMilesPerPoint * RING_SPACING, MIN_RING_INTERVAL_MILES),
  );

  const pointsPerMile = RING_SPACING / ringIntervalMiles;
  const x = (eastMiles * pointsPerMile) / 2;
  const y = (southMiles * pointsPerMile) / 2;

  return {
    airportPoint: { x: -x, y: -y },
    mechanicPoint: { x, y },
    ringIntervalMiles,
  };
}

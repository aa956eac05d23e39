import {
  calculateRangeChartLayout,
  CHART_HEIGHT,
  RING_SPACING,
} from "./range-chart-layout";

const KDEN = { lat: 39.8617, lng: -104.6732 };
const KAPA = { lat: 39.5701, lng: -104.8493 };

function measureBearingDegrees({ airportPoint, mechanicPoint }) {
  const radians = Math.atan2(
    mechanicPoint.x - airportPoint.x,
    airportPoint.y - mechanicPoint.y,
  );
  return ((radians * 180) / Math.PI + 360) % 360;
}

it.each([
  ["due north", KDEN, { ...KDEN, lat: 40.2 }, 0],
  ["at KAPA", KDEN, KAPA, 205],
  [
    "across the antimeridian",
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 },
    90,
  ],
])(
  "draws a mechanic %s at the true bearing",
  (_, airport, mechanic, expectedDegrees) => {
    const layout = calculateRangeChartLayout(airport, mechanic, 22);

    expect(measureBearingDegrees(layout)).toBeCloseTo(expectedDegrees, 0);
  },
);

describe.each([0, 0.3, 22.2, 345])("at %d miles", (distanceMiles) => {
  const { airportPoint, mechanicPoint, ringIntervalMiles } =
    calculateRangeChartLayout(KDEN, KAPA, distanceMiles);

  it("separates the markers at the scale of the rings", () => {
    const separation = Math.hypot(
      mechanicPoint.x - airportPoint.x,
      mechanicPoint.y - airportPoint.y,
    );

    expect((separation / RING_SPACING) * ringIntervalMiles).toBeCloseTo(
      distanceMiles,
    );
  });

  it("keeps the mechanic inside the chart", () => {
    expect(Math.abs(mechanicPoint.y)).toBeLessThan(CHART_HEIGHT / 2);
  });
});

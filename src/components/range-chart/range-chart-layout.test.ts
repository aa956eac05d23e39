import { loadLandmarks } from "../../airports/landmarks";
import { doBoxesOverlap } from "./label-boxes";
import { calculateRangeChartLayout } from "./range-chart-layout";

const KDEN = { lat: 39.8617, lng: -104.6732 };
const KAPA = { lat: 39.5701, lng: -104.8493 };
const KGJT = { lat: 39.1224, lng: -108.5267 };
const SMALLEST_CHART_SIZE = { width: 286, height: 164 };

function calculateLayout(positions, airportPosition = KDEN) {
  const markers = positions.map((position, index) => ({
    id: String(index),
    label: "DO",
    position,
    tone: "accent",
    hasRoute: positions.length === 1,
  }));

  return calculateRangeChartLayout(
    {
      airportCode: "KDEN",
      airportPosition,
      markers,
      landmarks: loadLandmarks(),
    },
    SMALLEST_CHART_SIZE,
  );
}

function listBoxes({ airportBox, markers, landmarks }) {
  return [airportBox, ...[...markers, ...landmarks].map(({ box }) => box)];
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
    const { airportBox, markers } = calculateLayout([mechanic], airport);

    const radians = Math.atan2(
      markers[0].box.x - airportBox.x,
      airportBox.y - markers[0].box.y,
    );
    expect(((radians * 180) / Math.PI + 360) % 360).toBeCloseTo(
      expectedDegrees,
      0,
    );
  },
);

it.each([
  [22.2, KAPA],
  [211.7, KGJT],
])(
  "draws a mechanic %d miles away at the scale of the rings",
  (expectedMiles, position) => {
    const { airportBox, markers, ringSpacing, ringIntervalMiles } =
      calculateLayout([position]);

    const separation = Math.hypot(
      markers[0].box.x - airportBox.x,
      markers[0].box.y - airportBox.y,
    );
    expect((separation / ringSpacing) * ringIntervalMiles).toBeCloseTo(
      expectedMiles,
      0,
    );
  },
);

it("draws nearby airports as landmarks, but not the job's or the mechanic's", () => {
  const codes = calculateLayout([KAPA]).landmarks.map(({ code }) => code);

  expect(codes).toEqual(expect.arrayContaining(["KBJC", "KCFO"]));
  expect(codes).not.toContain("KDEN");
  expect(codes).not.toContain("KAPA");
});

describe.each([
  ["no mechanic", []],
  ["a mechanic at the airport", [KDEN]],
  [
    "six mechanics at one base and one far away",
    [...Array(6).fill(KAPA), KGJT],
  ],
])("with %s", (_, positions) => {
  const layout = calculateLayout(positions);
  const boxes = listBoxes(layout);

  it("draws every mechanic", () => {
    expect(layout.markers).toHaveLength(positions.length);
  });

  it("overlaps no label with another", () => {
    const overlappingBoxes = boxes.filter((box) =>
      boxes.some(
        (otherBox) => otherBox !== box && doBoxesOverlap(box, otherBox),
      ),
    );

    expect(overlappingBoxes).toEqual([]);
  });

  it("keeps every label inside the chart", () => {
    for (const { x, y, width, height } of boxes) {
      expect(Math.abs(x) + width / 2).toBeLessThan(
        SMALLEST_CHART_SIZE.width / 2,
      );
      expect(Math.abs(y) + height / 2).toBeLessThan(
        SMALLEST_CHART_SIZE.height / 2,
      );
    }
  });
});

import type { Landmark } from "../../airports/landmarks";
import type { Coordinates } from "../../device/interfaces";
import type { Tone } from "../../theme";
import { findFreeBox, isBoxFree, type Box, type Size } from "./label-boxes";
import { projectPosition, type Point } from "./projection";

export const LANDMARK_DOT_SIZE = 9;

/** An upper bound for the mean width of a capital letter at 12 points. Labels do not scale with the system font. */
const CHARACTER_WIDTH = 9.5;
const MARKER_SIZE = { width: 30, height: 30 };
const SCALE_LABEL_SIZE = { width: 100, height: 26 };
const CHART_PADDING = { x: 56, y: 36 };

const MAX_POINTS_PER_MILE = 8;
/** With no marker to fit, a wider view brings landmarks in. */
const EMPTY_CHART_POINTS_PER_MILE = 3;
const MIN_RING_SPACING = 40;
const MAX_LANDMARK_COUNT = 5;
const ROUTE_SAMPLE_COUNT = 20;

export interface ChartMarker {
  id: string;
  /** At most three characters, such as initials. */
  label: string;
  position: Coordinates;
  tone: Tone;
  /** Draws a dotted line to the airport. */
  hasRoute?: boolean;
}

interface ChartContent {
  airportCode: string;
  airportPosition: Coordinates;
  /** Earlier markers keep their true position when later ones would overlap them. */
  markers: ChartMarker[];
  landmarks: Landmark[];
}

export interface RangeChartLayout {
  airportBox: Box;
  markers: (ChartMarker & { box: Box })[];
  landmarks: { code: string; box: Box }[];
  ringIntervalMiles: number;
  ringSpacing: number;
}

interface Viewport {
  pointsPerMile: number;
  locatePosition: (position: Coordinates) => Point;
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundUpInterval(miles: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(miles));
  const factor = [1, 2, 5].find((step) => step * magnitude >= miles) ?? 10;

  return factor * magnitude;
}

function measureRange(values: number[]): { center: number; span: number } {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  return { center: (min + max) / 2, span: max - min };
}

/** Centers the airport and the markers, north up, at the largest scale that keeps them in view. */
function fitViewport(
  { airportPosition, markers }: ChartContent,
  chartSize: Size,
): Viewport {
  const offsets = markers.map(({ position }) =>
    projectPosition(airportPosition, position),
  );
  const xRange = measureRange(offsets.map(({ x }) => x));
  const yRange = measureRange(offsets.map(({ y }) => y));

  const pointsPerMile = Math.min(
    (chartSize.width - 2 * CHART_PADDING.x) / xRange.span,
    (chartSize.height - 2 * CHART_PADDING.y) / yRange.span,
    markers.length > 0 ? MAX_POINTS_PER_MILE : EMPTY_CHART_POINTS_PER_MILE,
  );

  return {
    pointsPerMile,
    locatePosition(position) {
      const { x, y } = projectPosition(airportPosition, position);
      return {
        x: (x - xRange.center) * pointsPerMile,
        y: (y - yRange.center) * pointsPerMile,
      };
    },
  };
}

/** Points along a route, which keep landmark labels off its line. */
function sampleRoute(from: Point, to: Point): Box[] {
  return Array.from({ length: ROUTE_SAMPLE_COUNT }, (_, index) => ({
    x: from.x + ((to.x - from.x) * index) / ROUTE_SAMPLE_COUNT,
    y: from.y + ((to.y - from.y) * index) / ROUTE_SAMPLE_COUNT,
    width: 0,
    height: 0,
  }));
}

/** The landmark's dot is at `point`, with its code to the right. */
function createLandmarkBox(code: string, point: Point): Box {
  const width = LANDMARK_DOT_SIZE + 4 + code.length * CHARACTER_WIDTH;
  return {
    x: point.x + (width - LANDMARK_DOT_SIZE) / 2,
    y: point.y,
    width,
    height: 16,
  };
}

/** No two boxes overlap: a marker moves to the nearest free position, and a landmark is omitted. */
export function calculateRangeChartLayout(
  content: ChartContent,
  chartSize: Size,
): RangeChartLayout {
  const { pointsPerMile, locatePosition } = fitViewport(content, chartSize);
  const airportBox = {
    ...locatePosition(content.airportPosition),
    width: 24 + content.airportCode.length * CHARACTER_WIDTH,
    height: 28,
  };
  const scaleLabelBox = {
    x: (chartSize.width - SCALE_LABEL_SIZE.width) / 2,
    y: (chartSize.height - SCALE_LABEL_SIZE.height) / 2,
    ...SCALE_LABEL_SIZE,
  };
  const occupiedBoxes = [airportBox, scaleLabelBox];

  const markers: RangeChartLayout["markers"] = [];
  for (const marker of content.markers) {
    const point = locatePosition(marker.position);
    const outwardAngle = Math.atan2(
      point.y - airportBox.y,
      point.x - airportBox.x,
    );
    const box = findFreeBox(
      { ...point, ...MARKER_SIZE },
      outwardAngle,
      occupiedBoxes,
      chartSize,
    );
    if (box) {
      markers.push({ ...marker, box });
      occupiedBoxes.push(
        box,
        ...(marker.hasRoute ? sampleRoute(box, airportBox) : []),
      );
    }
  }

  const landmarks: RangeChartLayout["landmarks"] = [];
  for (const [code, lat, lng] of content.landmarks) {
    const box = createLandmarkBox(code, locatePosition({ lat, lng }));
    if (isBoxFree(box, occupiedBoxes, chartSize)) {
      landmarks.push({ code, box });
      occupiedBoxes.push(box);
    }
    if (landmarks.length === MAX_LANDMARK_COUNT) {
      break;
    }
  }

  const ringIntervalMiles = roundUpInterval(MIN_RING_SPACING / pointsPerMile);
  return {
    airportBox,
    markers,
    landmarks,
    ringIntervalMiles,
    ringSpacing: ringIntervalMiles * pointsPerMile,
  };
}

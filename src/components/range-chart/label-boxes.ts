import type { Point } from "./projection";

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in points, by its center's offset from the center of the chart. */
export type Box = Point & Size;

const LABEL_GAP = 3;
const SEARCH_STEP = 8;
const SEARCH_RING_COUNT = 20;
const SEARCH_DIRECTION_COUNT = 12;

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) <
      (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) <
      (first.height + second.height) / 2 + LABEL_GAP
  );
}

export function isBoxFree(
  box: Box,
  occupiedBoxes: Box[],
  chartSize: Size,
): boolean {
  return (
    Math.abs(box.x) + box.width / 2 + LABEL_GAP <= chartSize.width / 2 &&
    Math.abs(box.y) + box.height / 2 + LABEL_GAP <= chartSize.height / 2 &&
    !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox))
  );
}

/** The free box nearest to `box`, trying `preferredAngle` first at each distance. Undefined if the chart is full. */
export function findFreeBox(
  box: Box,
  preferredAngle: number,
  occupiedBoxes: Box[],
  chartSize: Size,
): Box | undefined {
  for (let ringIndex = 0; ringIndex < SEARCH_RING_COUNT; ringIndex++) {
    for (
      let directionIndex = 0;
      directionIndex < SEARCH_DIRECTION_COUNT;
      directionIndex++
    ) {
      const angle =
        preferredAngle +
        (directionIndex * 2 * Math.PI) / SEARCH_DIRECTION_COUNT;
      const candidate = {
        ...box,
        x: box.x + ringIndex * SEARCH_STEP * Math.cos(angle),
        y: box.y + ringIndex * SEARCH_STEP * Math.sin(angle),
      };
      if (isBoxFree(candidate, occupiedBoxes, chartSize)) {
        return candidate;
      }
    }
  }

  return undefined;
}

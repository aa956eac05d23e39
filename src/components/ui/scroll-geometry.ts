import { spacing } from "../../theme";

/** A vertical range, in the coordinates of a scroll view's content. */
export interface VerticalRange {
  top: number;
  height: number;
}

const BOTTOM_MARGIN = spacing.md;

/** Room for the control above a message. */
const TOP_MARGIN = 96;

/** The nearest scroll offset that shows `target`. One that is taller than `viewport` shows its start. */
export function calculateScrollOffset(
  target: VerticalRange,
  viewport: VerticalRange,
): number {
  const minOffset =
    target.top + target.height + BOTTOM_MARGIN - viewport.height;
  const preferredOffset =
    target.top < viewport.top ? target.top - TOP_MARGIN : viewport.top;

  return Math.max(
    0,
    Math.min(Math.max(preferredOffset, minOffset), target.top),
  );
}

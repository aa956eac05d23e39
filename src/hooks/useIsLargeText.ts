import { useScaledWindowWidth } from "./useScaledWindowWidth";

const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the font scale leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useScaledWindowWidth() < MIN_TWO_COLUMN_WIDTH;
}

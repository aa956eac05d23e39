import { useScaledWindowWidth } from "./useScaledWindowWidth";

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or when large text leaves as little room. */
export function useIsCompactWidth(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}

import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or when large text leaves as little room. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

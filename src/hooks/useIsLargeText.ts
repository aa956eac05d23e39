import { useWindowDimensions } from "react-native";

/** The window's width in points, divided by the font scale. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** True when the font scale leaves no room for two columns of text. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

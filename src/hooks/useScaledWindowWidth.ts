import { useWindowDimensions } from "react-native";

/** The window's width in points, divided by the font scale. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

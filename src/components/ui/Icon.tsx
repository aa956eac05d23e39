import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { textColors, type TextColor } from "../../theme";

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFontAssets = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative. The control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = "primary",
}: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={textColors[color]} aria-hidden />
  );
}

import type { ReactElement } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  getMaxFontScale,
  textColors,
  textVariants,
  type TextColor,
  type TextVariant,
} from "../../theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "primary",
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textVariants[variant],
        { color: textColors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

import { Children, type ReactElement } from "react";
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
import { getFittingFontScale } from "./long-words";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  color = "primary",
  align,
  style,
  maxFontSizeMultiplier,
  ...textProps
}: TextProps): ReactElement {
  const plainText = Children.toArray(textProps.children)
    .filter((child) => typeof child === "string")
    .join("");
  // A single line is truncated, so it cannot break inside a word.
  const fittingScale =
    textProps.numberOfLines === 1
      ? Infinity
      : getFittingFontScale(plainText, textVariants[variant].fontSize);

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        maxFontSizeMultiplier ?? Infinity,
        getMaxFontScale(variant),
        fittingScale,
      )}
      style={[
        textVariants[variant],
        { color: textColors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

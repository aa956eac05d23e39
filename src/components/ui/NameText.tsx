import type { ReactElement } from "react";
import { hasLongWord } from "./long-words";
import { Text, type TextProps } from "./Text";

/** Wraps between words. A name with a word that may not fit a line is truncated instead. */
export function NameText({
  children,
  ...textProps
}: TextProps & { children: string }): ReactElement {
  return (
    <Text {...textProps} {...(hasLongWord(children) && { numberOfLines: 1 })}>
      {children}
    </Text>
  );
}

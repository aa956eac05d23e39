import type { ReactElement } from "react";
import { hasLongWord } from "./long-words";
import { Text, type TextProps } from "./Text";

/** Wraps between words. An email address, or a name with a word that may not fit a line, is truncated instead. */
export function NameText({
  children,
  ...textProps
}: TextProps & { children: string }): ReactElement {
  const isOneLine = hasLongWord(children) || /^\S+@\S+$/.test(children);

  return (
    <Text {...textProps} {...(isOneLine && { numberOfLines: 1 })}>
      {children}
    </Text>
  );
}

import type { ReactElement } from "react";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import type { TextVariant } from "../../theme";
import { Text } from "../ui";

/** A longer headline would wrap at that variant's size. */
const MAX_DISPLAY_LENGTH = 16;
const MAX_LARGE_TITLE_LENGTH = 19;

function selectVariant(headline: string): TextVariant {
  if (headline.length <= MAX_DISPLAY_LENGTH) {
    return "display";
  }

  return headline.length <= MAX_LARGE_TITLE_LENGTH ? "largeTitle" : "title";
}

export function StatusHeadline({
  children,
}: {
  children: string;
}): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <Text
      role="heading"
      variant={isCompact ? "title" : selectVariant(children)}
      color="accent"
    >
      {children}
    </Text>
  );
}

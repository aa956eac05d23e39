import type { ReactElement } from "react";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { Text } from "../ui";

/** A longer headline would wrap at the display size. */
const MAX_DISPLAY_LENGTH = 16;

export function StatusHeadline({
  children,
}: {
  children: string;
}): ReactElement {
  const isCompact = useIsCompactWidth() || children.length > MAX_DISPLAY_LENGTH;

  return (
    <Text
      role="heading"
      variant={isCompact ? "title" : "display"}
      color="accent"
    >
      {children}
    </Text>
  );
}

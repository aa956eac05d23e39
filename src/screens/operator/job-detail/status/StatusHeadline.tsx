import type { ReactElement } from "react";
import { Text } from "../../../../components/ui";
import { useIsCompactWidth } from "../../../../hooks/useIsCompactWidth";
import type { TextColor } from "../../../../theme";

export function StatusHeadline({
  color = "accent",
  children,
}: {
  color?: TextColor;
  children: string;
}): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <Text
      role="heading"
      variant={isCompact ? "title" : "display"}
      color={color}
    >
      {children}
    </Text>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { StackingRow, Text } from "../ui";

interface CardHeadingProps {
  title: string;
  subtitle: string;
  badge: ReactNode;
  /** "large" is for a `HighlightedCard`. */
  size?: "regular" | "large";
}

export function CardHeading({
  title,
  subtitle,
  badge,
  size = "regular",
}: CardHeadingProps): ReactElement {
  const isCompact = useIsCompactWidth();

  return (
    <StackingRow gap="sm" trailing={badge}>
      <Text variant={size === "large" && !isCompact ? "title" : "subheading"}>
        {title}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={2}>
        {subtitle}
      </Text>
    </StackingRow>
  );
}

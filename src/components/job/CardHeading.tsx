import type { ReactElement, ReactNode } from "react";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { Column, Row, Text } from "../ui";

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
    <Row gap="sm">
      <Column gap="none" fill>
        <Text variant={size === "large" && !isCompact ? "title" : "subheading"}>
          {title}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      {badge}
    </Row>
  );
}

import type { ReactElement, ReactNode } from "react";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
import { Column, StackingRow, Text } from "../ui";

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
  const subtitleText = (
    <Text variant="small" color="secondary" numberOfLines={2}>
      {subtitle}
    </Text>
  );

  // On a small screen the subtitle needs the full width, so it goes under the badge.
  if (useIsCompactWidth()) {
    return (
      <Column gap="xxs">
        <StackingRow gap="sm" trailing={badge}>
          <Text variant="subheading">{title}</Text>
        </StackingRow>
        {subtitleText}
      </Column>
    );
  }

  return (
    <StackingRow gap="sm" trailing={badge}>
      <Text variant={size === "large" ? "title" : "subheading"}>{title}</Text>
      {subtitleText}
    </StackingRow>
  );
}

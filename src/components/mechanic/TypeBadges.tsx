import type { ReactElement } from "react";
import { Row, StatusBadge } from "../ui";

export function TypeBadges({
  types,
}: {
  types: string[];
}): ReactElement | null {
  if (types.length === 0) {
    return null;
  }

  return (
    <Row gap="sm" wrap>
      {[...new Set(types)].map((type) => (
        <StatusBadge key={type} label={type} tone="info" />
      ))}
    </Row>
  );
}

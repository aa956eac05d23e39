import type { ReactElement } from "react";
import { Card, Column, SectionLabel, Text } from "../../../components/ui";

export function DispatchReasonCard({
  reason,
}: {
  reason: string | null;
}): ReactElement | null {
  if (reason === null) {
    return null;
  }

  return (
    <Card>
      <Column gap="sm">
        <SectionLabel>Reason from dispatch</SectionLabel>
        <Text selectable>{reason}</Text>
      </Column>
    </Card>
  );
}

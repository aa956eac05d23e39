import type { ReactElement } from "react";
import { CardInset, Text } from "../ui";

export function QuoteNote({
  note,
}: {
  note: string | null;
}): ReactElement | null {
  if (note === null) {
    return null;
  }

  return (
    <CardInset>
      <Text variant="small" color="secondary">
        Note on the quote
      </Text>
      <Text selectable>{note}</Text>
    </CardInset>
  );
}

import type { ReactElement } from "react";
import type { JobQuote } from "../../../../api/generated";
import { Column, Row, StatusBadge } from "../../../../components/ui";
import { useIsCompactWidth } from "../../../../hooks/useIsCompactWidth";
import { MechanicProfileLink } from "../MechanicProfileLink";

/** The mechanic, with the quote's tags beside them or, where that does not fit, under them. */
export function QuoteHeader({
  mechanic,
  isSoonest,
  isLowest,
}: Pick<JobQuote, "mechanic" | "isSoonest" | "isLowest">): ReactElement {
  const isCompact = useIsCompactWidth();

  if (!isSoonest && !isLowest) {
    return <MechanicProfileLink mechanic={mechanic} />;
  }

  const tags = (
    <>
      {isSoonest && <StatusBadge label="Soonest" tone="info" />}
      {isLowest && <StatusBadge label="Lowest" tone="success" />}
    </>
  );

  if (isCompact) {
    return (
      <Column gap="sm">
        <MechanicProfileLink mechanic={mechanic} />
        <Row gap="sm">{tags}</Row>
      </Column>
    );
  }

  return (
    <MechanicProfileLink
      mechanic={mechanic}
      trailing={
        <Column gap="xs" align="flex-end">
          {tags}
        </Column>
      }
    />
  );
}

import type { ReactElement } from "react";
import type { JobQuote } from "../../../../api/generated";
import { Column, Row, StatusBadge } from "../../../../components/ui";
import { useIsCompactWidth } from "../../../../hooks/useIsCompactWidth";
import { MechanicProfileLink } from "../MechanicProfileLink";

/** The mechanic, with the quote's tags beside them or, where that does not fit, under them. */
export function QuoteHeader({ quote }: { quote: JobQuote }): ReactElement {
  const isCompact = useIsCompactWidth();

  if (!quote.isSoonest && !quote.isLowest) {
    return <MechanicProfileLink mechanic={quote.mechanic} />;
  }

  const tags = (
    <>
      {quote.isSoonest && <StatusBadge label="Soonest" tone="info" />}
      {quote.isLowest && <StatusBadge label="Lowest" tone="success" />}
    </>
  );

  if (isCompact) {
    return (
      <Column gap="sm">
        <MechanicProfileLink mechanic={quote.mechanic} />
        <Row gap="sm">{tags}</Row>
      </Column>
    );
  }

  return (
    <MechanicProfileLink
      mechanic={quote.mechanic}
      trailing={
        <Column gap="xs" align="flex-end">
          {tags}
        </Column>
      }
    />
  );
}

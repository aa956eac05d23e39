import type { ReactElement } from "react";
import type { JobQuote } from "../../../../api/generated";
import { Button, Card, Column, Row, Text } from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import { formatCents } from "../../../../utils/money";
import { formatArrivalTime, formatTimeUntilArrival } from "./format-arrival";
import { QuoteBreakdown } from "./QuoteBreakdown";
import { QuoteHeader } from "./QuoteHeader";

interface QuoteCardProps {
  quote: JobQuote;
  timeZone: string;
  /** Only the first card has the filled button. */
  isFirst: boolean;
  onHire: () => void;
}

export function QuoteCard({
  quote,
  timeZone,
  isFirst,
  onHire,
}: QuoteCardProps): ReactElement {
  const nowMs = useCurrentTime();

  return (
    <Card>
      <QuoteHeader quote={quote} />
      <Row gap="sm" justify="space-between" wrap>
        <Column gap="none">
          <Text variant="subheading">
            {formatTimeUntilArrival(quote.etaAt, nowMs)}
          </Text>
          <Text variant="small" color="secondary">
            {formatArrivalTime(quote.etaAt, timeZone, nowMs)}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="subheading" color="emphasis">
            {formatCents(quote.price.totalCents)}
          </Text>
          <Text variant="small" color="secondary">
            {quote.price.discountCents > 0 ? "after discount" : "total"}
          </Text>
        </Column>
      </Row>
      <QuoteBreakdown quote={quote} />
      {quote.note !== null && <Text variant="small">“{quote.note}”</Text>}
      {quote.isHireable ? (
        <Button
          label="Hire"
          accessibilityLabel={`Hire ${quote.mechanic.displayName}`}
          variant={isFirst ? "primary" : "secondary"}
          onPress={onHire}
        />
      ) : (
        <Button label="No longer available" disabled onPress={onHire} />
      )}
    </Card>
  );
}

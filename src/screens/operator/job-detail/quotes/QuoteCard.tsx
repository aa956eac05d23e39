import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { JobQuote } from "../../../../api/generated";
import { ChatButton } from "../../../../components/chat/ChatButton";
import {
  formatArrivalTime,
  formatTimeUntilArrival,
  hasArrivalPassed,
} from "../../../../components/job/arrival-time";
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Row,
  StatusBadge,
  Text,
} from "../../../../components/ui";
import { formatCents } from "../../../../utils/money";
import { QuoteBreakdown } from "./QuoteBreakdown";
import { QuoteHeader } from "./QuoteHeader";

interface QuoteCardProps {
  quote: JobQuote;
  timeZone: string;
  nowMs: number;
  /** Only one card of the list has the filled button. */
  isPrimary: boolean;
  canChat: boolean;
  canHire: boolean;
  onHire: () => void;
}

export function QuoteCard({
  quote,
  timeZone,
  nowMs,
  isPrimary,
  canChat,
  canHire,
  onHire,
}: QuoteCardProps): ReactElement {
  const isOverdue = hasArrivalPassed(quote.etaAt, nowMs);
  const chatLabel = quote.note === null ? "Message" : "Reply";

  return (
    <Card>
      <QuoteHeader
        mechanic={quote.mechanic}
        isSoonest={quote.isSoonest && !isOverdue}
        isLowest={quote.isLowest}
      />
      {quote.matchedAircraftType && (
        <Row>
          <StatusBadge
            label={`Works on ${quote.matchedAircraftType}`}
            tone="info"
            icon="construct-outline"
          />
        </Row>
      )}
      <Row gap="sm" justify="space-between" wrap>
        <Column gap="none">
          <Text
            variant="subheading"
            color={isOverdue ? "secondary" : "primary"}
          >
            {formatTimeUntilArrival(quote.etaAt, nowMs)}
          </Text>
          <Text variant="small" color="secondary">
            {formatArrivalTime(quote.etaAt, timeZone, nowMs)}
          </Text>
        </Column>
        <Column gap="none" align="flex-end" style={styles.price}>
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
        (canChat || canHire) && (
          <ButtonRow>
            {canChat && (
              <ChatButton
                jobId={quote.jobId}
                mechanicId={quote.mechanic.id}
                label={chatLabel}
                accessibilityLabel={`${chatLabel}: ${quote.mechanic.displayName}`}
                fill
              />
            )}
            {canHire && (
              <Button
                label="Hire"
                accessibilityLabel={`Hire ${quote.mechanic.displayName}`}
                variant={isPrimary ? "primary" : "secondary"}
                fill
                onPress={onHire}
              />
            )}
          </ButtonRow>
        )
      ) : (
        <Button label="No longer available" disabled onPress={onHire} />
      )}
    </Card>
  );
}

// The price stays at the right edge when it wraps to its own line.
const styles = StyleSheet.create({ price: { flexGrow: 1 } });

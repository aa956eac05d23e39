import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useOwnQuote } from "../../../api/mechanic-quotes";
import { CardHeading } from "../../../components/job/CardHeading";
import { EarningsBreakdown } from "../../../components/job/PriceBreakdown";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Card,
  CardInset,
  SkeletonCard,
  SkeletonGroup,
  StatusBadge,
  Text,
} from "../../../components/ui";
import { formatAirportDateTime } from "../../../utils/time";

export function OwnQuoteCard({ job }: { job: Job }): ReactElement {
  const { data: quote, error, refetch } = useOwnQuote(job.id);

  if (!quote) {
    return error ? (
      <RequestErrorBanner error={error} onRetry={refetch} />
    ) : (
      <SkeletonGroup>
        <SkeletonCard lineCount={4} />
      </SkeletonGroup>
    );
  }

  const hasParts = quote.partsLines.length > 0;

  return (
    <Card>
      <CardHeading
        title="Your quote"
        subtitle={`Arriving ${formatAirportDateTime(quote.etaAt, job.airport.timeZone)}`}
        badge={<StatusBadge label="Waiting" tone="emphasis" />}
      />
      <EarningsBreakdown price={quote.price} />
      {(hasParts || quote.note !== null) && (
        <CardInset>
          {hasParts && (
            <Text variant="small" color="secondary">
              Parts: {quote.partsNote}
            </Text>
          )}
          {quote.note !== null && <Text variant="small">{quote.note}</Text>}
        </CardInset>
      )}
    </Card>
  );
}

import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { getErrorMessage, getProblem, isRefusal } from "../../../api/errors";
import type { Price } from "../../../api/generated";
import { EarningsBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, ListRow, Row, Text, TextButton } from "../../../components/ui";
import { formatCents } from "../../../utils/money";

interface QuotePreviewProps {
  preview: UseQueryResult<Price>;
}

/** While offline, the price of the previous terms would stay on screen as if it were current. */
function getDisplayedPrice({
  data,
  isPaused,
  isPlaceholderData,
}: UseQueryResult<Price>): Price | undefined {
  return isPaused && isPlaceholderData ? undefined : data;
}

function describeMissingPrice({
  error,
  isPaused,
  isFetching,
}: UseQueryResult<Price>): string {
  if (error) {
    return getProblem(error)?.errors?.[0]?.message ?? getErrorMessage(error);
  }

  if (isPaused) {
    return "It is worked out as soon as you have a signal.";
  }

  return isFetching
    ? "Working it out…"
    : "Enter your hours and rate to see it.";
}

export function QuotePreviewCard({ preview }: QuotePreviewProps): ReactElement {
  const price = getDisplayedPrice(preview);

  if (!price) {
    const canRetry = preview.isError && !isRefusal(preview.error);

    return (
      <Card>
        <ListRow
          icon="calculator-outline"
          title="What you earn"
          subtitle={describeMissingPrice(preview)}
          trailing={
            canRetry && <TextButton label="Retry" onPress={preview.refetch} />
          }
        />
      </Card>
    );
  }

  return (
    <Card>
      <EarningsBreakdown price={price} />
      {price.discountCents > 0 && (
        <Text variant="small" color="secondary">
          The total includes the operator’s {formatCents(price.discountCents)}{" "}
          repeat discount. Rampside covers it, so you earn the same.
        </Text>
      )}
    </Card>
  );
}

/** Keeps the total and the net in view above the keyboard. */
export function QuotePreviewLine({
  preview,
}: QuotePreviewProps): ReactElement | null {
  const price = getDisplayedPrice(preview);
  if (price?.mechanicNetCents === undefined) {
    return null;
  }

  return (
    <Row gap="xs" justify="space-between" wrap>
      <Text color="secondary">Total {formatCents(price.totalCents)}</Text>
      <Text
        variant="bodyStrong"
        color={preview.isPlaceholderData ? "secondary" : "emphasis"}
      >
        You earn {formatCents(price.mechanicNetCents)}
      </Text>
    </Row>
  );
}

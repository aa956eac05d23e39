import { memo, type ReactElement } from "react";
import type { PastQuote, QuoteOutcome } from "../../../api/generated";
import { formatJobTitle } from "../../../components/job/job-labels";
import { ListRow, Text, type IconName } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatDate } from "../../../utils/time";

const OUTCOME_APPEARANCE: Record<
  QuoteOutcome,
  { icon: IconName; label: string }
> = {
  withdrawn: { icon: "arrow-undo-outline", label: "Withdrawn" },
  other_mechanic_hired: {
    icon: "people-outline",
    label: "Another mechanic was hired",
  },
  job_cancelled: {
    icon: "close-circle-outline",
    label: "The job was cancelled",
  },
  job_expired: { icon: "time-outline", label: "The job expired with no hire" },
};

export const PastQuoteRow = memo(function PastQuoteRow({
  quote,
}: {
  quote: PastQuote;
}): ReactElement {
  const { icon, label } = OUTCOME_APPEARANCE[quote.outcome];

  return (
    <ListRow
      icon={icon}
      title={formatJobTitle(quote.job)}
      subtitle={`${label}\n${joinDetails(formatDate(quote.createdAt), quote.job.aircraftType)}`}
      detail={
        <Text variant="bodyStrong" color="secondary">
          {formatCents(quote.price.totalCents)}
        </Text>
      }
    />
  );
});

import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { OpenQuote } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { formatJobTitle } from "../../../components/job/job-labels";
import { Card, CardInset, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";
import { describeNet } from "../common/payout-labels";
import { CardSummaryRow } from "../common/CardSummaryRow";

export const OpenQuoteCard = memo(function OpenQuoteCard({
  quote,
}: {
  quote: OpenQuote;
}): ReactElement {
  const navigation = useNavigation();
  const { job, price } = quote;

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={formatJobTitle(job)}
        subtitle={joinDetails(job.aircraftType, job.airport.city)}
        badge={<UrgencyBadge urgency={job.urgency} />}
      />
      <Text numberOfLines={2}>{job.problem}</Text>
      <CardInset>
        <Text variant="small">
          Arriving {formatAirportDateTime(quote.etaAt, job.airport.timeZone)}
        </Text>
      </CardInset>
      <CardSummaryRow detail={describeNet(price)}>
        <Text variant="subheading" color="emphasis">
          {formatCents(price.totalCents)}
        </Text>
      </CardSummaryRow>
    </Card>
  );
});

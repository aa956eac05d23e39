import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { CardOnFileBadge } from "../../../components/job/CardOnFileBadge";
import { DueTimeLine } from "../../../components/job/DueTimeLine";
import { Card, Icon, Row, Text } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatCentsCompact } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";
import { describeNet } from "../common/payout-labels";
import { formatDistanceFromBase } from "../common/travel-labels";
import { CardSummaryRow } from "../common/CardSummaryRow";

function HiringTermsRow({ job }: { job: Job }): ReactElement {
  if (job.budgetCents !== null) {
    return (
      <CardSummaryRow detail={describeNet(job.price)}>
        <Text variant="subheading" color="emphasis">
          {formatCentsCompact(job.budgetCents)}
        </Text>
      </CardSummaryRow>
    );
  }

  const hasQuoted = job.ownQuoteId !== null;
  const color = hasQuoted ? "success" : "accent";

  return (
    <CardSummaryRow detail="Open for quotes">
      <Row gap="xs">
        <Text variant="bodyStrong" color={color}>
          {hasQuoted ? "Quote sent" : "Send a quote"}
        </Text>
        <Icon name="chevron-forward" size={16} color={color} />
      </Row>
    </CardSummaryRow>
  );
}

export const NearbyJobCard = memo(function NearbyJobCard({
  job,
}: {
  job: Job;
}): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={joinDetails(
          job.aircraftType ?? job.tailNumber,
          job.airport.displayCode,
        )}
        subtitle={joinDetails(
          job.aircraftType !== null && job.tailNumber,
          job.travelFromBase && formatDistanceFromBase(job.travelFromBase),
          formatTimeAgo(job.createdAt, nowMs),
        )}
        badge={<UrgencyBadge urgency={job.urgency} />}
      />
      <Text numberOfLines={3}>{job.problem}</Text>
      <DueTimeLine job={job} />
      <CardOnFileBadge job={job} />
      <HiringTermsRow job={job} />
    </Card>
  );
});

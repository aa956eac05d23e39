import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { JobStatusBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { DueTimeLine } from "../../../components/job/DueTimeLine";
import { formatJobTitle } from "../../../components/job/job-labels";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { Card, HighlightedCard, Text } from "../../../components/ui";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { joinDetails } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";
import { describeNet } from "./payout-labels";
import { CardSummaryRow } from "./CardSummaryRow";

function describeNextStep(job: Job): string {
  if (job.pendingChangeRequestId !== null) {
    return "Change request sent";
  }

  switch (job.status) {
    case "done":
      return "Awaiting payment";
    case "working":
      return job.pause
        ? `Back ${formatAirportDateTime(job.pause.returnAt, job.airport.timeZone)}`
        : "At the aircraft";
    default:
      return job.etaAt === null
        ? `Expected at ${job.airport.displayCode}`
        : `Due ${formatAirportDateTime(job.etaAt, job.airport.timeZone)}`;
  }
}

interface AssignedJobCardProps {
  job: Job;
  isHighlighted: boolean;
}

export const AssignedJobCard = memo(function AssignedJobCard({
  job: serverJob,
  isHighlighted,
}: AssignedJobCardProps): ReactElement {
  const navigation = useNavigation();
  const { job, isStatusUnsent } = useOverlaidJob(serverJob);
  const Surface = isHighlighted ? HighlightedCard : Card;

  return (
    <Surface onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        size={isHighlighted ? "large" : "regular"}
        title={formatJobTitle(job)}
        subtitle={joinDetails(job.aircraftType, job.operatorName)}
        badge={<JobStatusBadge job={job} />}
      />
      <DueTimeLine job={job} />
      {isHighlighted && <JobTimeline status={job.status} />}
      <CardSummaryRow
        detail={isStatusUnsent ? "Waiting to send" : describeNextStep(job)}
      >
        <Text variant="smallStrong" color="emphasis">
          {describeNet(job.price)}
        </Text>
      </CardSummaryRow>
    </Surface>
  );
});

import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import {
  formatArrivalTime,
  formatDueTime,
} from "../../../components/job/arrival-time";
import { JobStatusBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { DueTimeLine } from "../../../components/job/DueTimeLine";
import { formatJobTitle } from "../../../components/job/job-labels";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { StatusHeadline } from "../../../components/job/StatusHeadline";
import { Card, HighlightedCard, Text } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { joinDetails } from "../../../utils/text";
import { describeNet } from "./payout-labels";
import { CardSummaryRow } from "./CardSummaryRow";

function describeNextStep(job: Job, nowMs: number): string {
  const { airport, etaAt, pause } = job;
  if (job.status === "done") {
    return "Awaiting payment";
  }

  if (job.status === "working") {
    return pause
      ? `Back ${formatArrivalTime(pause.returnAt, airport.timeZone, nowMs)}`
      : "At the aircraft";
  }

  return etaAt === null
    ? `Head to ${airport.displayCode}`
    : formatDueTime(etaAt, airport.timeZone, nowMs);
}

function describeWait(job: Job, isStatusUnsent: boolean): string | undefined {
  if (isStatusUnsent) {
    return "Waiting to send";
  }

  if (job.pendingChangeRequestId !== null) {
    return "Change request sent";
  }

  return job.status === "working" && job.pause
    ? "Waiting for parts"
    : undefined;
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
  const nextStep = describeNextStep(job, useCurrentTime());
  const wait = describeWait(job, isStatusUnsent);
  const Surface = isHighlighted ? HighlightedCard : Card;

  return (
    <Surface onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={formatJobTitle(job)}
        subtitle={joinDetails(job.aircraftType, job.operatorName)}
        badge={<JobStatusBadge job={job} />}
      />
      <DueTimeLine job={job} />
      {isHighlighted && (
        <>
          <StatusHeadline>{nextStep}</StatusHeadline>
          <JobTimeline status={job.status} />
        </>
      )}
      <CardSummaryRow detail={isHighlighted ? wait : (wait ?? nextStep)}>
        <Text variant="smallStrong" color="emphasis">
          {describeNet(job.price)}
        </Text>
      </CardSummaryRow>
    </Surface>
  );
});

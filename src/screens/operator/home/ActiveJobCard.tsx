import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Job } from "../../../api/generated";
import { useJobLocation } from "../../../api/job-location";
import {
  JobStatusBadge,
  LocationPausedBadge,
  UrgencyBadge,
} from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { DueTimeLine } from "../../../components/job/DueTimeLine";
import { formatJobTitle } from "../../../components/job/job-labels";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { StatusHeadline } from "../../../components/job/StatusHeadline";
import {
  Card,
  Column,
  HighlightedCard,
  Row,
  Text,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { isLocationStale } from "../../../location/location-age";
import { joinDetails, shortenAirportName } from "../../../utils/text";
import { describeProgress } from "./describe-progress";

export const ActiveJobCard = memo(function ActiveJobCard({
  job,
  isHighlighted,
}: {
  job: Job;
  isHighlighted: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const location = useJobLocation(job);
  const nowMs = useCurrentTime();
  const { detail, headline } = describeProgress({ ...job, location }, nowMs);
  const pausedBadge = job.status === "en_route" &&
    location &&
    isLocationStale(location, nowMs) && (
      <Row>
        <LocationPausedBadge />
      </Row>
    );

  function openJob(): void {
    navigation.navigate("Job", { jobId: job.id });
  }

  if (isHighlighted) {
    return (
      <HighlightedCard onPress={openJob}>
        <CardHeading
          size="large"
          title={formatJobTitle(job)}
          subtitle={joinDetails(
            job.aircraftType,
            shortenAirportName(job.airport.name),
          )}
          badge={<UrgencyBadge urgency={job.urgency} />}
        />
        <DueTimeLine job={job} />
        <Column gap="none">
          <Text variant="small" color="secondary">
            {detail}
          </Text>
          <StatusHeadline>{headline}</StatusHeadline>
        </Column>
        {pausedBadge}
        <JobTimeline status={job.status} />
      </HighlightedCard>
    );
  }

  return (
    <Card onPress={openJob}>
      <CardHeading
        title={formatJobTitle(job)}
        subtitle={joinDetails(job.aircraftType, job.problem)}
        badge={<JobStatusBadge job={job} />}
      />
      <DueTimeLine job={job} />
      <Row gap="sm" wrap>
        <Text variant="small" color="secondary" style={styles.detail}>
          {detail}
        </Text>
        <Text variant="bodyStrong" color="accent">
          {headline}
        </Text>
      </Row>
      {pausedBadge}
    </Card>
  );
});

const styles = StyleSheet.create({ detail: { flex: 1, minWidth: "45%" } });

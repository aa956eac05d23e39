import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { PhotoThumbnails } from "../../../components/photo/PhotoThumbnails";
import { RangeChart } from "../../../components/range-chart/RangeChart";
import {
  HighlightedCard,
  Row,
  StatusBadge,
  Text,
} from "../../../components/ui";
import { joinDetails } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";
import { describeDrive } from "../common/travel-labels";

export function AircraftProblemCard({ job }: { job: Job }): ReactElement {
  const hasConditions =
    job.dueAt !== null || job.requiredQualifications.length > 0;

  return (
    <HighlightedCard>
      {job.basePosition && (
        <RangeChart
          job={job}
          markers={[
            {
              id: "base",
              label: "You",
              position: job.basePosition,
              tone: "accent",
              hasRoute: true,
            },
          ]}
          accessibilityLabel={`Your base and ${job.airport.displayCode} on a chart`}
        />
      )}
      <CardHeading
        size="large"
        title={job.aircraftType ?? job.tailNumber}
        subtitle={joinDetails(
          job.aircraftType !== null && job.tailNumber,
          job.travelFromBase && describeDrive(job.travelFromBase),
        )}
        badge={<UrgencyBadge urgency={job.urgency} />}
      />
      {hasConditions && (
        <Row gap="sm" wrap>
          {job.dueAt !== null && (
            <StatusBadge
              icon="calendar-outline"
              tone="info"
              label={`Due ${formatAirportDateTime(job.dueAt, job.airport.timeZone)}`}
            />
          )}
          {job.requiredQualifications.map((qualification) => (
            <StatusBadge
              key={qualification}
              icon="shield-checkmark"
              tone="success"
              label={`${QUALIFICATION_TEXTS[qualification].label} required`}
            />
          ))}
        </Row>
      )}
      <Text selectable>{job.problem}</Text>
      <PhotoThumbnails photoKeys={job.photoKeys} />
    </HighlightedCard>
  );
}

import type { ReactElement } from "react";
import type { Job, JobLocation } from "../../../../api/generated";
import { formatArrivalHeadline } from "../../../../components/job/arrival-time";
import { LocationPausedBadge } from "../../../../components/job/badges";
import { JobTimeline } from "../../../../components/job/JobTimeline";
import { StatusHeadline } from "../../../../components/job/StatusHeadline";
import { ChartFrame } from "../../../../components/range-chart/ChartFrame";
import { RangeChart } from "../../../../components/range-chart/RangeChart";
import {
  Column,
  HighlightedCard,
  Row,
  StatusBadge,
  Text,
} from "../../../../components/ui";
import { useDeviceAdapters } from "../../../../device/device-adapters";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import {
  formatMiles,
  isLocationStale,
} from "../../../../location/location-age";
import { useIsLocationStale } from "../../../../location/useIsLocationStale";
import { getInitials } from "../../../../utils/text";
import { formatTimeAgo, MINUTE_MS, SECOND_MS } from "../../../../utils/time";

const MECHANIC_PIN_LABEL = "Mechanic's position";

function formatPositionAge({ recordedAt }: JobLocation, nowMs: number): string {
  const ageMs = nowMs - Date.parse(recordedAt);

  return ageMs >= SECOND_MS && ageMs < MINUTE_MS
    ? `${Math.floor(ageMs / SECOND_MS)} s ago`
    : formatTimeAgo(recordedAt, nowMs);
}

/** Owns the one-second timer, so that neither the map nor the screen re-renders with it. */
function ArrivalEstimate({
  job,
  location,
}: {
  job: Job;
  location: JobLocation;
}): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS);

  return (
    <Column gap="xxs">
      <StatusHeadline>
        {formatArrivalHeadline({ ...job, location }, nowMs)}
      </StatusHeadline>
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="small" color="secondary">
          {formatMiles(location.distanceMiles)} out · updated{" "}
          {formatPositionAge(location, nowMs)}
        </Text>
        {isLocationStale(location, nowMs) ? (
          <LocationPausedBadge />
        ) : (
          <StatusBadge label="Live" tone="success" icon="radio-outline" />
        )}
      </Row>
    </Column>
  );
}

export function TrackingCard({
  job,
  location,
}: {
  job: Job;
  location: JobLocation;
}): ReactElement {
  const { TrackingMap } = useDeviceAdapters();
  const position = { lat: location.lat, lng: location.lng };
  const isStale = useIsLocationStale(location);

  return (
    <HighlightedCard>
      {TrackingMap ? (
        <ChartFrame accessibilityLabel={MECHANIC_PIN_LABEL}>
          <TrackingMap
            mechanicPosition={position}
            isPositionStale={isStale}
            airportPosition={{ lat: job.airportLat, lng: job.airportLng }}
            airportCode={job.airport.displayCode}
          />
        </ChartFrame>
      ) : (
        <RangeChart
          job={job}
          markers={[
            {
              id: "mechanic",
              label: job.mechanic ? getInitials(job.mechanic.displayName) : "",
              position,
              tone: isStale ? "secondary" : "accent",
              hasRoute: true,
            },
          ]}
          accessibilityLabel={MECHANIC_PIN_LABEL}
        />
      )}
      <ArrivalEstimate job={job} location={location} />
      <JobTimeline status={job.status} />
    </HighlightedCard>
  );
}

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Job, JobLocation } from "../../../../api/generated";
import { JobTimeline } from "../../../../components/job/JobTimeline";
import {
  Column,
  HighlightedCard,
  Row,
  StatusBadge,
  Text,
} from "../../../../components/ui";
import { useDeviceAdapters } from "../../../../device/device-adapters";
import type { TrackingMapProps } from "../../../../device/interfaces";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import { colors, spacing } from "../../../../theme";
import {
  formatEta,
  formatMiles,
  isLocationStale,
} from "../../../../location/location-age";
import { formatTimeAgo, MINUTE_MS, SECOND_MS } from "../../../../utils/time";
import { CHART_HEIGHT } from "./range-chart-layout";
import { MECHANIC_PIN_LABEL, RangeChart } from "./RangeChart";
import { StatusHeadline } from "./StatusHeadline";

function formatPositionAge({ recordedAt }: JobLocation, nowMs: number): string {
  const ageMs = nowMs - Date.parse(recordedAt);

  return ageMs >= SECOND_MS && ageMs < MINUTE_MS
    ? `${Math.floor(ageMs / SECOND_MS)} s ago`
    : formatTimeAgo(recordedAt, nowMs);
}

/** Owns the one-second timer, so that neither the map nor the screen re-renders with it. */
function ArrivalEstimate({
  location,
}: {
  location: JobLocation;
}): ReactElement {
  const nowMs = useCurrentTime(SECOND_MS);
  const isLive = !isLocationStale(location, nowMs);

  return (
    <Row gap="sm">
      <Column gap="xxs" fill>
        <StatusHeadline color={isLive ? "accent" : "emphasis"}>
          {formatEta(location, nowMs)}
        </StatusHeadline>
        <Text variant="small" color="secondary">
          {formatMiles(location.distanceMiles)} out · updated{" "}
          {formatPositionAge(location, nowMs)}
        </Text>
      </Column>
      {isLive && (
        <StatusBadge label="Live" tone="success" icon="radio-outline" />
      )}
    </Row>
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
  const mapProps: TrackingMapProps = {
    mechanicPosition: { lat: location.lat, lng: location.lng },
    airportPosition: { lat: job.airportLat, lng: job.airportLng },
    airportCode: job.airport.displayCode,
  };

  return (
    <HighlightedCard>
      {TrackingMap ? (
        <View
          accessible
          role="img"
          aria-label={MECHANIC_PIN_LABEL}
          style={styles.map}
        >
          <TrackingMap {...mapProps} />
        </View>
      ) : (
        <View style={styles.map}>
          <RangeChart {...mapProps} distanceMiles={location.distanceMiles} />
        </View>
      )}
      <ArrivalEstimate location={location} />
      <JobTimeline status={job.status} />
    </HighlightedCard>
  );
}

const styles = StyleSheet.create({
  map: {
    height: CHART_HEIGHT,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.inset,
    overflow: "hidden",
  },
});

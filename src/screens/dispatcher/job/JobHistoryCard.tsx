import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type {
  DispatchJob,
  JobHistoryEvent,
  JobHistoryEventType,
  RefundStatus,
} from "../../../api/generated";
import { JOB_STATUS_APPEARANCE } from "../../../components/job/job-labels";
import { Card, Column, Row, SectionLabel, Text } from "../../../components/ui";
import { colors, radii, spacing, textColors, type Tone } from "../../../theme";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";

interface EventAppearance {
  label: string;
  tone: Tone;
}

const EVENT_APPEARANCE: Record<JobHistoryEventType, EventAppearance> = {
  ...JOB_STATUS_APPEARANCE,
  contact_changed: { label: "New person at the aircraft", tone: "info" },
  edited: { label: "Edited by the operator", tone: "info" },
  alerted_again: { label: "Alerted again", tone: "emphasis" },
  mechanic_invited: { label: "Mechanic invited", tone: "info" },
  arrival_changed: { label: "Arrival changed", tone: "emphasis" },
  mechanic_unavailable: { label: "Mechanic suspended", tone: "danger" },
  mechanic_reinstated: { label: "Mechanic reinstated", tone: "success" },
  replaced: { label: "Replacement posted", tone: "info" },
  paused: { label: "Paused for parts", tone: "emphasis" },
  return_changed: { label: "Return changed", tone: "emphasis" },
  resumed: { label: "Resumed", tone: "accent" },
  logbook_photo_added: { label: "Logbook photo added", tone: "info" },
  change_requested: { label: "Change requested", tone: "emphasis" },
  change_approved: { label: "Change approved", tone: "success" },
  change_declined: { label: "Change declined", tone: "secondary" },
  change_withdrawn: { label: "Change withdrawn", tone: "secondary" },
  change_lapsed: { label: "Change lapsed", tone: "secondary" },
  payment_pending: { label: "Payment started", tone: "emphasis" },
  payment_failed: { label: "Payment failed", tone: "danger" },
  refund: { label: "Refund requested", tone: "info" },
  incident_reported: { label: "Problem reported", tone: "danger" },
  incident_resolved: { label: "Report resolved", tone: "success" },
};

const REFUND_APPEARANCE: Record<RefundStatus, EventAppearance> = {
  pending: EVENT_APPEARANCE.refund,
  refunded: { label: "Refunded", tone: "info" },
  failed: { label: "Refund failed", tone: "danger" },
};

function getEventAppearance({
  type,
  refundStatus,
}: JobHistoryEvent): EventAppearance {
  return refundStatus
    ? REFUND_APPEARANCE[refundStatus]
    : EVENT_APPEARANCE[type];
}

function formatEventTitle(event: JobHistoryEvent): string {
  const { type, addHours, addCalloutCents, amountCents } = event;
  const amountSuffix = type === "change_requested" ? " parts" : "";

  return joinDetails(
    getEventAppearance(event).label,
    addHours ? `${addHours} h` : null,
    addCalloutCents ? `${formatCents(addCalloutCents)} call-out` : null,
    amountCents ? formatCents(amountCents) + amountSuffix : null,
  );
}

interface HistoryEntryProps {
  event: JobHistoryEvent;
  timeZone: string;
  isLast: boolean;
}

function HistoryEntry({
  event,
  timeZone,
  isLast,
}: HistoryEntryProps): ReactElement {
  const markerColor = textColors[getEventAppearance(event).tone];

  return (
    <Row accessible align="stretch">
      <Column align="center" gap="none">
        <View style={[styles.marker, { backgroundColor: markerColor }]} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column gap="xxs" fill style={!isLast && styles.spacedEntry}>
        <Text variant="bodyStrong">{formatEventTitle(event)}</Text>
        <Text variant="small" color="secondary">
          {joinDetails(
            formatAirportDateTime(event.occurredAt, timeZone),
            event.actorName,
          )}
        </Text>
        {event.note ? <Text variant="small">{event.note}</Text> : null}
      </Column>
    </Row>
  );
}

export function JobHistoryCard({ job }: { job: DispatchJob }): ReactElement {
  return (
    <Card>
      <SectionLabel>History</SectionLabel>
      <View>
        {job.history.map((event, index) => (
          <HistoryEntry
            key={index}
            event={event}
            timeZone={job.airport.timeZone}
            isLast={index === job.history.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 10,
    height: 10,
    marginVertical: 6,
    borderRadius: radii.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.raised },
  spacedEntry: { paddingBottom: spacing.md },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Candidate, DispatchJob } from "../../../../api/generated";
import { UrgencyBadge } from "../../../../components/job/badges";
import { RangeChart } from "../../../../components/range-chart/RangeChart";
import { Column, HighlightedCard, Row, Text } from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import { formatCount, getInitials } from "../../../../utils/text";
import {
  describeAlertReach,
  formatAttentionDuration,
} from "../../common/attention";
import { getCandidateBadge } from "./candidate-labels";

interface UnfilledJobCardProps {
  job: DispatchJob;
  /** Drawn on the chart, nearest first. */
  candidates: Candidate[];
}

export function UnfilledJobCard({
  job,
  candidates,
}: UnfilledJobCardProps): ReactElement {
  const nowMs = useCurrentTime();
  const tone = job.attentionItems.length > 0 ? "danger" : "accent";

  const markers = candidates.map((candidate) => ({
    id: candidate.mechanicId,
    label: getInitials(candidate.displayName),
    position: { lat: candidate.baseLat, lng: candidate.baseLng },
    tone: getCandidateBadge(candidate).tone,
  }));

  return (
    <HighlightedCard tone={tone}>
      <RangeChart
        job={job}
        markers={markers}
        accessibilityLabel={`Chart of ${formatCount(markers.length, "mechanic")} around ${job.airport.displayCode}`}
      />
      <Row gap="sm" justify="space-between" wrap>
        <Column gap="none" style={styles.headline}>
          <Text variant="small" color="secondary">
            No mechanic for
          </Text>
          <Text variant="display" color={tone}>
            {formatAttentionDuration({ since: job.createdAt }, nowMs)}
          </Text>
          <Text variant="small" color="secondary">
            {describeAlertReach(job)}
          </Text>
        </Column>
        <UrgencyBadge urgency={job.urgency} />
      </Row>
    </HighlightedCard>
  );
}

const styles = StyleSheet.create({ headline: { flexShrink: 1 } });

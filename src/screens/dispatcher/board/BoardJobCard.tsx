import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BoardJob } from "../../../api/generated";
import { CardHeading } from "../../../components/job/CardHeading";
import {
  formatJobTitle,
  getJobAppearance,
} from "../../../components/job/job-labels";
import { Card, Row, StatusBadge, Text } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";
import { ATTENTION_APPEARANCE, describeAttention } from "../common/attention";

export const BoardJobCard = memo(function BoardJobCard({
  job,
}: {
  job: BoardJob;
}): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();

  const [attention] = job.attentionItems;
  const { label, tone } = attention
    ? ATTENTION_APPEARANCE[attention.reason]
    : getJobAppearance(job);

  return (
    <Card onPress={() => navigation.navigate("Job", { jobId: job.id })}>
      <CardHeading
        title={formatJobTitle(job)}
        subtitle={joinDetails(
          job.aircraftType,
          job.mechanic?.displayName ?? job.operatorName,
        )}
        badge={<StatusBadge label={label} tone={tone} />}
      />
      <Row gap="sm">
        <Text variant="small" color="secondary" style={styles.detail}>
          {attention
            ? describeAttention(attention, nowMs)
            : `Posted ${formatTimeAgo(job.createdAt, nowMs)}`}
        </Text>
        {job.price && (
          <Text variant="bodyStrong">{formatCents(job.price.totalCents)}</Text>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ detail: { flex: 1 } });

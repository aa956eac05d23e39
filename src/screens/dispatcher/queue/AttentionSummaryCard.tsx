import type { ReactElement } from "react";
import { HighlightedCard, Icon, ListRow } from "../../../components/ui";
import { describeAttentionCount } from "../common/attention";

interface AttentionSummaryCardProps {
  jobCount: number;
  onPress: () => void;
}

/** The Queue opens at launch, so it also links to the jobs that need attention. */
export function AttentionSummaryCard({
  jobCount,
  onPress,
}: AttentionSummaryCardProps): ReactElement {
  return (
    <HighlightedCard tone="danger" onPress={onPress}>
      <ListRow
        icon="pulse-outline"
        tone="danger"
        title={describeAttentionCount(jobCount)}
        subtitle="Open the Board"
        trailing={<Icon name="chevron-forward" size={18} color="secondary" />}
      />
    </HighlightedCard>
  );
}

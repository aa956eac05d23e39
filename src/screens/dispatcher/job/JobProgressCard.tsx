import type { ReactElement } from "react";
import type { DispatchJob } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { HighlightedCard, Row, StatusBadge } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { ATTENTION_APPEARANCE, describeAttention } from "../common/attention";
import { describeProgress, isUnderWay } from "./describe-progress";

/** The headline of a job that is no longer posted, with a badge for each thing that needs attention. */
export function JobProgressCard({ job }: { job: DispatchJob }): ReactElement {
  const nowMs = useCurrentTime();
  const needsAttention = job.attentionItems.length > 0;

  return (
    <HighlightedCard tone={needsAttention ? "danger" : "accent"}>
      <CardHeading
        {...describeProgress(job, nowMs)}
        size="large"
        badge={isUnderWay(job) && <UrgencyBadge urgency={job.urgency} />}
      />
      {needsAttention && (
        <Row gap="sm" wrap>
          {job.attentionItems.map((item) => (
            <StatusBadge
              key={item.reason}
              label={describeAttention(item, nowMs)}
              tone={ATTENTION_APPEARANCE[item.reason].tone}
            />
          ))}
        </Row>
      )}
      <JobTimeline status={job.status} />
    </HighlightedCard>
  );
}

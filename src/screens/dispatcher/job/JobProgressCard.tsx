import type { ReactElement } from "react";
import type { DispatchJob } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { JobTimeline } from "../../../components/job/JobTimeline";
import {
  Column,
  HighlightedCard,
  Row,
  StatusBadge,
  Text,
} from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { ATTENTION_APPEARANCE, describeAttention } from "../common/attention";
import { describeProgress, isUnderWay } from "./describe-progress";

/** The headline of a job that is no longer posted, with a badge for each thing that needs attention. */
export function JobProgressCard({ job }: { job: DispatchJob }): ReactElement {
  const nowMs = useCurrentTime();
  const { title, subtitle } = describeProgress(job, nowMs);
  const needsAttention = job.attentionItems.length > 0;

  return (
    <HighlightedCard tone={needsAttention ? "danger" : "accent"}>
      <Column gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {subtitle}
        </Text>
      </Column>
      {(isUnderWay(job) || needsAttention) && (
        <Row gap="sm" wrap>
          {isUnderWay(job) && <UrgencyBadge urgency={job.urgency} />}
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

import type { ReactElement } from "react";
import type { Job } from "../../../../api/generated";
import { JobTimeline } from "../../../../components/job/JobTimeline";
import { StatusHeadline } from "../../../../components/job/StatusHeadline";
import { Column, HighlightedCard, Text } from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import { describeStatus } from "./describe-status";

export function ProgressCard({ job }: { job: Job }): ReactElement {
  const { headline, detail } = describeStatus(job, useCurrentTime());

  return (
    <HighlightedCard>
      <Column gap="xxs">
        <StatusHeadline>{headline}</StatusHeadline>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </Column>
      <JobTimeline status={job.status} />
    </HighlightedCard>
  );
}

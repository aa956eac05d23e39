import type { ReactElement } from "react";
import type { Job, Pause } from "../../../../api/generated";
import { JobTimeline } from "../../../../components/job/JobTimeline";
import { PauseDetails } from "../../../../components/job/PauseDetails";
import {
  formatReturnTime,
  hasReturnPassed,
} from "../../../../components/job/return-time";
import { StatusHeadline } from "../../../../components/job/StatusHeadline";
import { Column, HighlightedCard, Text } from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";

export function PausedCard({
  job,
  pause,
}: {
  job: Job;
  pause: Pause;
}): ReactElement {
  const nowMs = useCurrentTime();
  const name = job.mechanic?.displayName ?? "Your mechanic";
  const verb = hasReturnPassed(pause, nowMs) ? "was due back" : "is back";

  return (
    <HighlightedCard>
      <Column gap="xxs">
        <Text variant="small" color="secondary">
          Waiting for parts. {name} {verb}
        </Text>
        <StatusHeadline>
          {formatReturnTime(pause, job.airport, nowMs)}
        </StatusHeadline>
      </Column>
      <JobTimeline status={job.status} />
      <PauseDetails pause={pause} />
    </HighlightedCard>
  );
}

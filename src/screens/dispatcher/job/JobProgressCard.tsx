import type { ReactElement } from "react";
import type { DispatchJob, HiringMode } from "../../../api/generated";
import { UrgencyBadge } from "../../../components/job/badges";
import { CardHeading } from "../../../components/job/CardHeading";
import { JobTimeline } from "../../../components/job/JobTimeline";
import { Card } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatTimeAgo } from "../../../utils/time";

const HIRING_MODE_TITLES: Record<HiringMode, string> = {
  budget: "Fixed budget",
  open: "Priced by quote",
};

export function JobProgressCard({ job }: { job: DispatchJob }): ReactElement {
  const nowMs = useCurrentTime();

  return (
    <Card>
      <CardHeading
        title={HIRING_MODE_TITLES[job.mode]}
        subtitle={`Posted ${formatTimeAgo(job.createdAt, nowMs)}`}
        badge={<UrgencyBadge urgency={job.urgency} />}
      />
      <JobTimeline status={job.status} />
    </Card>
  );
}

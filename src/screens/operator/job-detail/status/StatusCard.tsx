import type { ReactElement } from "react";
import type { Job } from "../../../../api/generated";
import { useJobLocation } from "../../../../api/job-location";
import { CancellationNotice } from "../../../../components/job/CancellationNotice";
import { ExpiryNotice } from "./ExpiryNotice";
import { PausedCard } from "./PausedCard";
import { PostedCard } from "./PostedCard";
import { ProgressCard } from "./ProgressCard";
import { TrackingCard } from "./TrackingCard";

export function StatusCard({ job }: { job: Job }): ReactElement {
  const location = useJobLocation(job);

  if (job.pause && !job.isMechanicUnavailable) {
    return <PausedCard job={job} pause={job.pause} />;
  }

  switch (job.status) {
    case "posted":
      return <PostedCard job={job} />;
    case "cancelled":
      return <CancellationNotice job={job} />;
    case "expired":
      return <ExpiryNotice job={job} />;
    default:
      return location ? (
        <TrackingCard job={job} location={location} />
      ) : (
        <ProgressCard job={job} />
      );
  }
}

import type { ReactElement } from "react";
import type { Job } from "../../../../api/generated";
import { CancellationNotice } from "../../../../components/job/CancellationNotice";
import { ExpiryNotice } from "./ExpiryNotice";
import { PostedCard } from "./PostedCard";
import { ProgressCard } from "./ProgressCard";
import { TrackingCard } from "./TrackingCard";

export function StatusCard({ job }: { job: Job }): ReactElement {
  switch (job.status) {
    case "posted":
      return <PostedCard job={job} />;
    case "cancelled":
      return <CancellationNotice job={job} />;
    case "expired":
      return <ExpiryNotice job={job} />;
    default:
      return job.location ? (
        <TrackingCard job={job} location={job.location} />
      ) : (
        <ProgressCard job={job} />
      );
  }
}

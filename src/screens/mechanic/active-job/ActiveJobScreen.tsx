import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { JobTimeline } from "../../../components/job/JobTimeline";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { useOverlaidJob } from "../../../outbox/status-overlay";
import { joinDetails } from "../../../utils/text";

interface ActiveJobScreenProps {
  /** The job as the server sent it. This screen overlays its unsent status changes. */
  job: Job;
  onRefresh: () => Promise<unknown>;
}

export function ActiveJobScreen({
  job: serverJob,
  onRefresh,
}: ActiveJobScreenProps): ReactElement {
  const { job } = useOverlaidJob(serverJob);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Active Job"
          subtitle={joinDetails(job.tailNumber, job.aircraftType)}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <JobTimeline status={job.status} />
      </ScrollContent>
    </Screen>
  );
}

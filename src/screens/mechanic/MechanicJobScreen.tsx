import type { ReactElement } from "react";
import { useJob } from "../../api/jobs";
import type { ScreenProps } from "../../navigation/routes";
import { useCurrentUser } from "../../session/current-user";
import { ActiveJobScreen } from "./active-job/ActiveJobScreen";
import { JobAlertScreen } from "./job-alert/JobAlertScreen";
import { JobFallbackScreen } from "./common/JobFallbackScreen";

export function MechanicJobScreen({ route }: ScreenProps<"Job">): ReactElement {
  const { jobId } = route.params;
  const user = useCurrentUser();
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;

  if (!job) {
    return <JobFallbackScreen jobId={jobId} query={jobQuery} />;
  }

  // A tapped alert can change `jobId` on the open screen, and the key then resets its state.
  return job.mechanicId === user.id ? (
    <ActiveJobScreen key={job.id} job={job} onRefresh={jobQuery.refetch} />
  ) : (
    <JobAlertScreen key={job.id} job={job} onRefresh={jobQuery.refetch} />
  );
}

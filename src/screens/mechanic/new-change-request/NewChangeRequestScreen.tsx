import type { ReactElement } from "react";
import { useJob } from "../../../api/jobs";
import { formatJobTitle } from "../../../components/job/job-labels";
import { QueryFallbackScreen, ScreenHeader } from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { ChangeRequestForm } from "./ChangeRequestForm";

export function NewChangeRequestScreen({
  route,
  navigation,
}: ScreenProps<"NewChangeRequest">): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const job = jobQuery.data;
  const header = (
    <ScreenHeader
      leading="close"
      title="New Change Request"
      subtitle={job && formatJobTitle(job)}
    />
  );

  if (!job) {
    return (
      <QueryFallbackScreen
        header={header}
        query={jobQuery}
        skeleton={<SkeletonCard lineCount={5} />}
      />
    );
  }

  return (
    <ChangeRequestForm
      job={job}
      header={header}
      onQueued={() => navigation.popTo("Job", { jobId: job.id })}
    />
  );
}

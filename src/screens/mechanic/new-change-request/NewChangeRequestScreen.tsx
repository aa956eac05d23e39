import type { ReactElement } from "react";
import { useJob } from "../../../api/jobs";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from "../../../components/screen";
import { SkeletonCard, StateMessage } from "../../../components/ui";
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

  if (!job.price) {
    return (
      <Screen header={header}>
        <StateMessage
          icon="swap-horizontal"
          title="No price to change"
          message="You can ask for a change once you are hired."
        />
      </Screen>
    );
  }

  return (
    <ChangeRequestForm
      job={job}
      price={job.price}
      header={header}
      onQueued={() => navigation.popTo("Job", { jobId: job.id })}
    />
  );
}

import type { ReactElement } from "react";
import { useJob } from "../../../api/jobs";
import { QueryFallbackScreen, ScreenHeader } from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { EditJobForm } from "./EditJobForm";

export function EditJobScreen({ route }: ScreenProps<"EditJob">): ReactElement {
  const jobQuery = useJob(route.params.jobId);

  if (!jobQuery.data) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Edit job" leading="close" />}
        query={jobQuery}
        skeleton={<SkeletonCard lineCount={5} />}
      />
    );
  }

  return <EditJobForm key={jobQuery.data.id} job={jobQuery.data} />;
}

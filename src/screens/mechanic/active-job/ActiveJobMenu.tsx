import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useCancelJob } from "../../../api/jobs";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { JobMenu } from "../../../components/job/JobMenu";
import { useSheet } from "../../../hooks/useSheet";

export function ActiveJobMenu({ job }: { job: Job }): ReactElement {
  const cancelJob = useCancelJob(job.id);
  const cancelSheet = useSheet();

  return (
    <>
      <JobMenu
        job={job}
        cancelSubtitle="Possible until you are on the way"
        onCancelSelect={cancelSheet.openSheet}
      />
      <ReasonSheet
        {...cancelSheet.sheetProps}
        title="Cancel this job?"
        message="The operator is told at once, with your reason, and we alert other mechanics. You cannot take this job again."
        placeholder="Why you cannot take it"
        confirmLabel="Cancel job"
        dismissLabel="Keep job"
        isDestructive
        onSubmit={(reason) => cancelJob.mutateAsync({ reason })}
      />
    </>
  );
}

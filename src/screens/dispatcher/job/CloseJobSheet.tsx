import { useState, type ReactElement } from "react";
import { useCloseJob } from "../../../api/dispatch-jobs";
import type { DispatchJob } from "../../../api/generated";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { RepostToggle } from "../../../components/job/RepostToggle";
import { useJobConfirmation } from "../../../components/job/useJobConfirmation";

interface CloseJobSheetProps {
  job: DispatchJob;
  isOpen: boolean;
  onClose: () => void;
}

export function CloseJobSheet({
  job,
  ...sheetProps
}: CloseJobSheetProps): ReactElement {
  const closeJob = useCloseJob(job.id);
  const { confirmCommand, refusal } = useJobConfirmation(
    job.version,
    sheetProps.isOpen,
    "You did not close this job",
  );
  const [isRepostChosen, setIsRepostChosen] = useState(false);

  const isReplaceable =
    job.mechanicId !== null &&
    job.nextJobId === null &&
    !job.isOperatorSuspended;
  const repost = isReplaceable && isRepostChosen;

  return (
    <ReasonSheet
      {...sheetProps}
      refusal={refusal}
      title="Close this job?"
      message="The job is cancelled and nobody is charged or paid. Both parties see your reason."
      placeholder="Why the job cannot go on"
      confirmLabel={repost ? "Close and find another" : "Close job"}
      isDestructive
      onSubmit={(reason) =>
        confirmCommand((expectedVersion) =>
          closeJob.mutateAsync({ reason, repost, expectedVersion }),
        )
      }
    >
      {isReplaceable && (
        <RepostToggle isOn={repost} onChange={setIsRepostChosen} />
      )}
    </ReasonSheet>
  );
}

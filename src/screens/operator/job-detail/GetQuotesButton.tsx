import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useEditJob } from "../../../api/posted-jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

/** Switches a posted budget job to quotes. */
export function GetQuotesButton({ job }: { job: Job }): ReactElement {
  const { openSheet, sheetProps } = useSheet();
  const editJob = useEditJob(job.id);

  function switchToQuotes(): void {
    editJob.mutate({ mode: "open" }, { onSuccess: sheetProps.onClose });
  }

  return (
    <>
      <Button label="Get quotes" variant="secondary" fill onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title="Get quotes instead?"
        message="Your budget is removed and mechanics are alerted again, including those who passed. Each names a price and an arrival time, and you choose. You cannot switch back."
        confirmLabel="Switch to quotes"
        dismissLabel="Keep budget"
        isBusy={editJob.isPending}
        onConfirm={switchToQuotes}
      >
        <RequestErrorBanner error={editJob.error} onRetry={switchToQuotes} />
      </ConfirmSheet>
    </>
  );
}

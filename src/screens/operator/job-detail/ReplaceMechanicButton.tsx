import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useReplaceMechanic } from "../../../api/jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

export function ReplaceMechanicButton({ job }: { job: Job }): ReactElement {
  const replaceMechanic = useReplaceMechanic(job.id);
  const { openSheet, sheetProps } = useSheet();

  function confirmReplacement(): void {
    replaceMechanic.mutate(undefined, { onSuccess: sheetProps.onClose });
  }

  return (
    <>
      <Button label="Find another mechanic" icon="search" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title="Find another mechanic?"
        message="We alert other mechanics now, with the details that you posted. Dispatch decides whether you owe anything for the work done so far."
        confirmLabel="Alert other mechanics"
        isBusy={replaceMechanic.isPending}
        onConfirm={confirmReplacement}
      >
        <RequestErrorBanner
          error={replaceMechanic.error}
          onRetry={confirmReplacement}
        />
      </ConfirmSheet>
    </>
  );
}

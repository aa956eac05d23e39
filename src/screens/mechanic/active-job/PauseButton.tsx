import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { Button, Sheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { PauseForm } from "./PauseForm";

/** Starts a pause, or edits the current one. */
export function PauseButton({ job }: { job: Job }): ReactElement {
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Button
        label={job.pause ? "Change return time" : "Pause for parts"}
        icon={job.pause ? "time-outline" : "cube-outline"}
        variant="secondary"
        onPress={openSheet}
      />
      <Sheet {...sheetProps} title="Pause for parts">
        <PauseForm job={job} onQueued={sheetProps.onClose} />
      </Sheet>
    </>
  );
}

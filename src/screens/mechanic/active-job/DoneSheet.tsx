import type { ReactElement } from "react";
import type { RepairOutcome } from "../../../api/generated";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import { ConfirmSheet } from "../../../components/ui";

interface DoneSheetProps {
  isOpen: boolean;
  onClose: () => void;
  repairOutcome: RepairOutcome;
  onDone: () => void;
}

export function DoneSheet({
  repairOutcome,
  onDone,
  ...sheetProps
}: DoneSheetProps): ReactElement {
  const confirmLabel = `Finish as ${REPAIR_OUTCOME_APPEARANCE[repairOutcome].label}`;

  function confirmDone(): void {
    sheetProps.onClose();
    onDone();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={`${confirmLabel}?`}
      message="The operator gets your work summary and is asked to pay. You cannot edit the summary afterward."
      confirmLabel={confirmLabel}
      dismissLabel="Not yet"
      onConfirm={confirmDone}
    />
  );
}

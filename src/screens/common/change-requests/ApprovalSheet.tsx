import type { ReactElement } from "react";
import type { ChangeRequest, Job } from "../../../api/generated";
import { ConfirmSheet } from "../../../components/ui";
import { formatCents } from "../../../utils/money";

interface ApprovalSheetProps {
  isOpen: boolean;
  onClose: () => void;
  job: Job;
  request: ChangeRequest;
  onApprove: () => void;
}

export function ApprovalSheet({
  job,
  request,
  onApprove,
  ...sheetProps
}: ApprovalSheetProps): ReactElement {
  const { addedTotalCents, newTotalCents } = request.priceChange;
  const addedAmount = formatCents(addedTotalCents);
  const newTotal = formatCents(newTotalCents);
  const outcome = `${job.mechanic?.displayName ?? "the mechanic"} can go ahead`;

  const texts =
    addedTotalCents > 0
      ? {
          title: `Approve ${addedAmount} more?`,
          message: `The total becomes ${newTotal}, and ${outcome}.`,
          confirmLabel: `Approve ${addedAmount}`,
        }
      : {
          title: "Approve this change?",
          message: `The total stays at ${newTotal}, and ${outcome}.`,
          confirmLabel: "Approve at no charge",
        };

  function confirmApproval(): void {
    sheetProps.onClose();
    onApprove();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      {...texts}
      dismissLabel="Not yet"
      onConfirm={confirmApproval}
    />
  );
}

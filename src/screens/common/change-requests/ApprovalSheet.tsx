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

function describeApproval(
  job: Job,
  { priceChange }: ChangeRequest,
): { title: string; message: string; confirmLabel: string } {
  const { addedTotalCents, addedPartsCents, newTotalCents } = priceChange;
  const amount = formatCents(Math.abs(addedTotalCents));
  const newTotal = formatCents(newTotalCents);
  const nextStep = `${job.mechanic?.displayName ?? "the mechanic"} can ${addedPartsCents > 0 ? "order the parts" : "go ahead"}`;
  const ending = job.doneAt === null ? `, and ${nextStep}.` : ".";

  if (addedTotalCents > 0) {
    return {
      title: `Approve ${amount} more?`,
      message: `The total becomes ${newTotal}${ending}`,
      confirmLabel: `Approve ${amount}`,
    };
  }

  return addedTotalCents < 0
    ? {
        title: `Approve ${amount} less?`,
        message: `The total becomes ${newTotal}.`,
        confirmLabel: "Approve the reduction",
      }
    : {
        title: "Approve this change?",
        message: `The total stays at ${newTotal}${ending}`,
        confirmLabel: "Approve at no charge",
      };
}

export function ApprovalSheet({
  job,
  request,
  onApprove,
  ...sheetProps
}: ApprovalSheetProps): ReactElement {
  function confirmApproval(): void {
    sheetProps.onClose();
    onApprove();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      {...describeApproval(job, request)}
      dismissLabel="Not yet"
      onConfirm={confirmApproval}
    />
  );
}

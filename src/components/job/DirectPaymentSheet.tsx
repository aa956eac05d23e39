import type { ReactElement } from "react";
import { useConfirmDirectPayment } from "../../api/payments";
import { useCurrentUser } from "../../session/current-user";
import { formatCents } from "../../utils/money";
import { RequestErrorBanner } from "../screen";
import { ConfirmSheet } from "../ui";

interface DirectPaymentSheetProps {
  jobId: string;
  totalCents: number;
  isOpen: boolean;
  onClose: () => void;
}

/** For the mechanic, or for a dispatcher in the mechanic's place. */
export function DirectPaymentSheet({
  jobId,
  totalCents,
  ...sheetProps
}: DirectPaymentSheetProps): ReactElement {
  const { role } = useCurrentUser();
  const confirmPayment = useConfirmDirectPayment(jobId);
  const total = formatCents(totalCents);

  function submitConfirmation(): void {
    confirmPayment.mutate(totalCents, { onSuccess: sheetProps.onClose });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={
        role === "mechanic"
          ? `Did you receive ${total}?`
          : `Did the mechanic receive ${total}?`
      }
      message="The job is marked paid, and the operator gets a receipt. This cannot be undone."
      confirmLabel={`Confirm ${total}`}
      dismissLabel="Not yet"
      isBusy={confirmPayment.isPending}
      onConfirm={submitConfirmation}
    >
      <RequestErrorBanner
        error={confirmPayment.error}
        onRetry={submitConfirmation}
      />
    </ConfirmSheet>
  );
}

import type { ReactElement } from "react";
import { useWithdrawChange } from "../../../api/change-requests";
import type { ChangeRequest } from "../../../api/generated";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { formatCents } from "../../../utils/money";

export function WithdrawButton({
  request,
}: {
  request: ChangeRequest;
}): ReactElement {
  const withdrawChange = useWithdrawChange(request);
  const { openSheet, sheetProps } = useSheet();

  function confirmWithdrawal(): void {
    sheetProps.onClose();
    withdrawChange.mutate();
  }

  return (
    <>
      <RequestErrorBanner
        error={withdrawChange.error}
        onRetry={() => withdrawChange.mutate()}
      />
      <Button
        label="Withdraw request"
        icon="arrow-undo-outline"
        variant="secondary"
        isBusy={withdrawChange.isPending}
        onPress={openSheet}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Withdraw this request?"
        message={`The total stays at ${formatCents(request.priceChange.oldTotalCents)}, and you can send a new request.`}
        confirmLabel="Withdraw"
        dismissLabel="Keep request"
        isDestructive
        onConfirm={confirmWithdrawal}
      />
    </>
  );
}

import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import type { PayJobMutation } from "../../../api/payments";
import { Button, TextButton } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { BillErrorBanner } from "./BillErrorBanner";

interface PayFooterProps {
  job: Job;
  totalCents: number;
  payJob: PayJobMutation;
  hasSavedCard: boolean;
  onEnterCard: () => void;
}

export function PayFooter({
  job,
  totalCents,
  payJob,
  hasSavedCard,
  onEnterCard,
}: PayFooterProps): ReactElement {
  const isPayable = job.allowedActions.includes("charge_card");

  if (!hasSavedCard || job.automaticCharge?.status === "declined") {
    return (
      <Button
        label="Pay by card"
        icon="card-outline"
        disabled={!isPayable}
        onPress={onEnterCard}
      />
    );
  }

  function payWithSavedCard(): void {
    payJob.mutate({ expectedTotalCents: totalCents });
  }

  // The card sheet shows the errors of a card that was typed.
  const isSavedCardAttempt = payJob.variables?.card === undefined;

  return (
    <>
      <BillErrorBanner
        error={isSavedCardAttempt ? payJob.error : null}
        onRetry={payWithSavedCard}
      />
      <Button
        label={`Pay ${formatCents(totalCents)}`}
        icon="lock-closed"
        disabled={!isPayable}
        isBusy={payJob.isPending}
        onPress={payWithSavedCard}
      />
      {isPayable && (
        <TextButton
          label="Use another card"
          disabled={payJob.isPending}
          onPress={onEnterCard}
        />
      )}
    </>
  );
}

import type { ReactElement } from "react";
import { getProblem, isRefusal } from "../../../api/errors";
import type { PayJobMutation } from "../../../api/payments";
import { Button, Sheet, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { BillErrorBanner } from "./BillErrorBanner";
import { CardFields } from "./CardFields";
import { useCardForm } from "./useCardForm";

function getFootnote(error: Error | null): string {
  if (getProblem(error)?.code === "payments_unavailable") {
    return "Your card was not charged. Try again later.";
  }

  return error && !isRefusal(error)
    ? "It is safe to retry. A job is never charged twice."
    : "Rampside does not store your card number.";
}

interface CardSheetProps {
  payJob: PayJobMutation;
  totalCents: number;
  isOpen: boolean;
  onClose: () => void;
}

export function CardSheet({
  payJob,
  totalCents,
  ...sheetProps
}: CardSheetProps): ReactElement {
  const { form, submitForm, isSubmitting, submitError } = useCardForm(
    async (card) => {
      await payJob.mutateAsync({ card, expectedTotalCents: totalCents });
      sheetProps.onClose();
    },
  );

  return (
    <Sheet
      title="Card details"
      isOpen={sheetProps.isOpen}
      // The sheet shows the outcome, so it stays open during the charge.
      onClose={() => !isSubmitting && sheetProps.onClose()}
    >
      <CardFields form={form} onSubmit={submitForm} />
      <BillErrorBanner
        onOpenBill={sheetProps.onClose}
        error={submitError}
        onRetry={submitForm}
      />
      <Button
        label={`Pay ${formatCents(totalCents)}`}
        icon="lock-closed"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Text variant="small" color="secondary" align="center">
        {getFootnote(submitError)}
      </Text>
    </Sheet>
  );
}

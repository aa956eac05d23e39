import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { getProblem, isRefusal } from "../../../api/errors";
import type { PayJobMutation } from "../../../api/payments";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Sheet, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { cardFormSchema } from "./card-form";
import { CardFields } from "./CardFields";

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

/** The card's details exist only in this component's memory. */
export function CardSheet({
  payJob,
  totalCents,
  ...sheetProps
}: CardSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: { number: "", expiry: "", cvc: "", postalCode: "" },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (card) => {
      await payJob.mutateAsync({ card, expectedTotalCents: totalCents });
      sheetProps.onClose();
    },
    {
      "card.number": "number",
      "card.expiryMonth": "expiry",
      "card.cvc": "cvc",
      "card.postalCode": "postalCode",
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
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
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

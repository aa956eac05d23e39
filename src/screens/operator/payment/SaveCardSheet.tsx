import type { ReactElement } from "react";
import { useSaveCard } from "../../../api/card-on-file";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Sheet, Text } from "../../../components/ui";
import { CardFields } from "./CardFields";
import { useCardForm } from "./useCardForm";

interface SaveCardSheetProps {
  backedJobCount: number;
  isOpen: boolean;
  onClose: () => void;
}

export function SaveCardSheet({
  backedJobCount,
  isOpen,
  onClose,
}: SaveCardSheetProps): ReactElement {
  const saveCard = useSaveCard();
  const { form, submitForm, isSubmitting, submitError } = useCardForm(
    async (card, clearForm) => {
      await saveCard.mutateAsync(card);
      clearForm();
      onClose();
    },
  );

  return (
    <Sheet
      title="Card details"
      isOpen={isOpen}
      onClose={() => !isSubmitting && onClose()}
    >
      <CardFields form={form} onSubmit={submitForm} />
      <Text variant="small" color="secondary">
        By saving, you agree that a job posted from now on is charged to this
        card 48 hours after Done or its last approved change.
        {backedJobCount > 0 &&
          " It also takes over the jobs that your current card backs, and a bill that is already due is charged right away."}
      </Text>
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
      <Button
        label="Save card"
        icon="lock-closed"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}

import type { ReactElement } from "react";
import { useRemoveCard } from "../../../api/card-on-file";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet, TextButton } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

export function RemoveCardButton(): ReactElement {
  const removeCard = useRemoveCard();
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <TextButton label="Remove card" color="danger" onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        title="Remove this card?"
        message="You will type a card for each payment, and mechanics will no longer see “Card on file”."
        confirmLabel="Remove"
        dismissLabel="Keep it"
        isDestructive
        isBusy={removeCard.isPending}
        onConfirm={removeCard.mutate}
      >
        <RequestErrorBanner
          error={removeCard.error}
          onRetry={removeCard.mutate}
        />
      </ConfirmSheet>
    </>
  );
}

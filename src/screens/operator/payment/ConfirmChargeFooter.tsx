import type { ReactElement } from "react";
import {
  useCancelChargeConfirmation,
  useCheckChargeConfirmation,
} from "../../../api/payments";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, TextButton } from "../../../components/ui";
import { useProcessorPage } from "../../../hooks/useProcessorPage";

export function ConfirmChargeFooter({
  jobId,
}: {
  jobId: string;
}): ReactElement {
  const checkConfirmation = useCheckChargeConfirmation(jobId);
  const cancelConfirmation = useCancelChargeConfirmation(jobId);
  const openPage = useProcessorPage(
    async () => (await checkConfirmation.mutateAsync()).confirmationUrl,
  );

  return (
    <>
      <RequestErrorBanner error={openPage.error} onRetry={openPage.mutate} />
      <RequestErrorBanner
        error={cancelConfirmation.error}
        onRetry={cancelConfirmation.mutate}
      />
      <Button
        label="Confirm with your bank"
        icon="open-outline"
        isBusy={openPage.isPending}
        onPress={openPage.mutate}
      />
      <TextButton
        label="Cancel and use another card"
        disabled={cancelConfirmation.isPending}
        onPress={cancelConfirmation.mutate}
      />
    </>
  );
}

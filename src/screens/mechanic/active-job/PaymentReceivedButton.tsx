import type { ReactElement } from "react";
import { DirectPaymentSheet } from "../../../components/job/DirectPaymentSheet";
import { Button } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

export function PaymentReceivedButton({
  jobId,
  totalCents,
}: {
  jobId: string;
  totalCents: number;
}): ReactElement {
  const { openSheet, sheetProps } = useSheet();

  return (
    <>
      <Button
        label="Payment received"
        icon="cash-outline"
        onPress={openSheet}
      />
      <DirectPaymentSheet
        jobId={jobId}
        totalCents={totalCents}
        {...sheetProps}
      />
    </>
  );
}

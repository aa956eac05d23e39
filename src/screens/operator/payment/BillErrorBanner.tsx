import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { getProblem } from "../../../api/errors";
import { useHasPermission } from "../../../api/permissions";
import { RequestErrorBanner } from "../../../components/screen";
import { Banner, runAfterModalDismissal } from "../../../components/ui";

interface BillErrorBannerProps {
  error: Error | null;
  onRetry: () => void;
  /** Closes the sheet that holds the banner, which would otherwise cover the bill. */
  onOpenBill?: () => void;
}

/** A `RequestErrorBanner` that leads to the bill when another job's payment must come first. */
export function BillErrorBanner({
  error,
  onRetry,
  onOpenBill,
}: BillErrorBannerProps): ReactElement {
  const problem = getProblem(error);

  return problem?.jobId === undefined ? (
    <RequestErrorBanner error={error} onRetry={onRetry} />
  ) : (
    <BlockingBillBanner
      jobId={problem.jobId}
      message={problem.title}
      onOpenBill={onOpenBill}
    />
  );
}

function BlockingBillBanner({
  jobId,
  message,
  onOpenBill,
}: Pick<BillErrorBannerProps, "onOpenBill"> & {
  jobId: string;
  message: string;
}): ReactElement {
  const navigation = useNavigation();
  const canPay = useHasPermission("pay");

  function openBill(): void {
    onOpenBill?.();
    runAfterModalDismissal(() =>
      navigation.dispatch(StackActions.push("Payment", { jobId })),
    );
  }

  return (
    <Banner
      tone="danger"
      icon="receipt-outline"
      action={canPay ? { label: "Open bill", onPress: openBill } : undefined}
    >
      {canPay ? message : `${message} A manager or billing member can pay it.`}
    </Banner>
  );
}

import type { ReactElement } from "react";
import type { DispatchJobMutation } from "../../../api/dispatch-jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { SuccessBanner } from "./SuccessBanner";

export function RepeatAlertResult({
  repeatAlert,
}: {
  repeatAlert: DispatchJobMutation;
}): ReactElement {
  return repeatAlert.isSuccess ? (
    <SuccessBanner message="Sent again to anyone on duty in range." />
  ) : (
    <RequestErrorBanner
      error={repeatAlert.error}
      onRetry={repeatAlert.mutate}
    />
  );
}

import type { ReactElement } from "react";
import { useRepeatJobAlert } from "../../../api/dispatch-jobs";
import type { DispatchJob, JobAction } from "../../../api/generated";
import { Banner, Button, ButtonRow } from "../../../components/ui";
import { RepeatAlertResult } from "../common/RepeatAlertResult";

/** The actions that open a confirmation sheet. */
const SHEET_BUTTONS = [
  { action: "close", label: "Close job", variant: "destructive" },
  { action: "refund", label: "Refund", variant: "destructive" },
  { action: "confirm_direct_payment", label: "Mark paid", variant: "primary" },
  { action: "complete", label: "Mark done", variant: "primary" },
] as const;

export function hasFooterAction({ allowedActions }: DispatchJob): boolean {
  return (
    allowedActions.includes("alert_again") ||
    SHEET_BUTTONS.some(({ action }) => allowedActions.includes(action))
  );
}

interface JobActionFooterProps {
  job: DispatchJob;
  onRequestConfirmation: (action: JobAction) => void;
}

export function JobActionFooter({
  job,
  onRequestConfirmation,
}: JobActionFooterProps): ReactElement {
  const repeatAlert = useRepeatJobAlert(job);
  const canAlertAgain = job.allowedActions.includes("alert_again");

  return (
    <>
      {job.isRefundPending && (
        <Banner
          tone="emphasis"
          icon="hourglass-outline"
          title="Confirming refund"
        >
          The card processor has not answered yet. We keep checking, and never
          refund twice.
        </Banner>
      )}
      {canAlertAgain && <RepeatAlertResult repeatAlert={repeatAlert} />}

      <ButtonRow>
        {SHEET_BUTTONS.filter(({ action }) =>
          job.allowedActions.includes(action),
        ).map(({ action, label, variant }) => (
          <Button
            key={action}
            label={label}
            variant={variant}
            fill
            disabled={action === "refund" && job.isRefundPending}
            onPress={() => onRequestConfirmation(action)}
          />
        ))}
        {canAlertAgain && (
          <Button
            label="Alert again"
            fill
            isBusy={repeatAlert.isPending}
            onPress={repeatAlert.mutate}
          />
        )}
      </ButtonRow>
    </>
  );
}

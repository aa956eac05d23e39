import type { ReactElement } from "react";
import type { DispatchJob, JobAction } from "../../../api/generated";
import { CallButton } from "../../../components/job/ContactButtons";
import { Banner, Button, ButtonRow } from "../../../components/ui";

/** The actions that open a confirmation sheet. */
const SHEET_BUTTONS = [
  { action: "close", label: "Close job", variant: "destructive" },
  { action: "refund", label: "Refund", variant: "destructive" },
  { action: "confirm_direct_payment", label: "Mark paid", variant: "primary" },
  { action: "complete", label: "Mark done", variant: "primary" },
] as const;

export function hasFooterAction(job: DispatchJob): boolean {
  return job.status === "posted"
    ? job.contactPhone !== null
    : SHEET_BUTTONS.some(({ action }) => job.allowedActions.includes(action));
}

interface JobActionFooterProps {
  job: DispatchJob;
  onRequestConfirmation: (action: JobAction) => void;
}

export function JobActionFooter({
  job,
  onRequestConfirmation,
}: JobActionFooterProps): ReactElement {
  if (job.status === "posted" && job.contactPhone !== null) {
    return (
      <ButtonRow>
        <CallButton
          phone={job.contactPhone}
          label="Call operator"
          variant="primary"
        />
      </ButtonRow>
    );
  }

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
      </ButtonRow>
    </>
  );
}

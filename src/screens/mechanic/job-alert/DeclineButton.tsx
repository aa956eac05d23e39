import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import type { DeclineReason, Job } from "../../../api/generated";
import { useDeclineJob } from "../../../api/posted-jobs";
import { useJobConfirmation } from "../../../components/job/useJobConfirmation";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Button,
  ChoiceChips,
  ConfirmSheet,
  FieldMessage,
  runAfterModalDismissal,
} from "../../../components/ui";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useSheet } from "../../../hooks/useSheet";

const REASON_CHOICES: { value: DeclineReason; label: string }[] = [
  { value: "budget_too_low", label: "Budget too low" },
  { value: "too_far", label: "Too far" },
  { value: "busy", label: "Busy" },
  { value: "aircraft_type", label: "Not my aircraft type" },
  { value: "other", label: "Something else" },
];

export function DeclineButton({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useSheet();
  const [reason, setReason] = useState<DeclineReason>();
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const decline = useDeclineJob(job.id);
  const { confirmCommand, refusal } = useJobConfirmation(
    job.version,
    sheetProps.isOpen,
    "Not declined",
  );

  const isLargeText = useIsLargeText();
  const hasBudget = job.mode === "budget";

  function declineJob(): void {
    setIsReasonMissing(reason === undefined);
    if (reason === undefined) {
      return;
    }

    confirmCommand((expectedVersion) =>
      decline.mutateAsync({ reason, expectedVersion }),
    ).then(
      () => {
        sheetProps.onClose();
        runAfterModalDismissal(navigation.goBack);
      },
      // The banner shows `decline.error`.
      () => undefined,
    );
  }

  return (
    <>
      <Button
        label="Decline"
        variant="secondary"
        fill={isLargeText}
        onPress={() => {
          decline.reset();
          openSheet();
        }}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Why pass on this job?"
        message={`The operator never learns which reason was yours. ${hasBudget ? "The job comes back only if its budget changes or it opens for quotes." : "You will not see this job again."}`}
        confirmLabel="Decline job"
        dismissLabel="Not now"
        isDestructive
        isBusy={decline.isPending}
        refusal={refusal}
        onConfirm={declineJob}
      >
        <ChoiceChips
          accessibilityLabel="Reason"
          choices={REASON_CHOICES.filter(
            ({ value }) => hasBudget || value !== "budget_too_low",
          )}
          selectedValue={reason}
          onSelect={setReason}
        />
        <FieldMessage
          error={
            isReasonMissing && reason === undefined
              ? "Pick a reason"
              : undefined
          }
        />
        <RequestErrorBanner error={decline.error} onRetry={declineJob} />
      </ConfirmSheet>
    </>
  );
}

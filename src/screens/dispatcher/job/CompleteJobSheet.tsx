import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useCompleteJob } from "../../../api/dispatch-jobs";
import type { DispatchJob, RepairOutcome } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RepairOutcomeChips } from "../../../components/job/RepairOutcomeChips";
import { useJobConfirmation } from "../../../components/job/useJobConfirmation";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet } from "../../../components/ui";
import { createTextSchema } from "../../../components/form/field-schemas";

const completionSchema = z.object({
  workSummary: createTextSchema(LIMITS.workSummaryLength, "Summary required"),
  reason: createTextSchema(
    LIMITS.noteLength,
    "Say why you are marking it done",
  ),
});

interface CompleteJobSheetProps {
  job: DispatchJob;
  isOpen: boolean;
  onClose: () => void;
}

export function CompleteJobSheet({
  job,
  ...sheetProps
}: CompleteJobSheetProps): ReactElement {
  const completeJob = useCompleteJob(job.id);
  const { confirmCommand, refusal } = useJobConfirmation(
    job.version,
    sheetProps.isOpen,
    "Your summary was not saved",
  );
  const [repairOutcome, setRepairOutcome] = useState<RepairOutcome>();
  const form = useForm({
    resolver: zodResolver(completionSchema),
    defaultValues: { workSummary: "", reason: "" },
  });

  const { submitForm, isSubmitting, submitError, clearSubmitError } =
    useFormSubmission(
      form,
      async (values) => {
        await confirmCommand((expectedVersion) =>
          completeJob.mutateAsync({
            ...values,
            repairOutcome,
            expectedVersion,
          }),
        );
        sheetProps.onClose();
      },
      { workSummary: "workSummary", reason: "reason" },
    );

  function dismissSheet(): void {
    clearSubmitError();
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={dismissSheet}
      refusal={refusal}
      title="Mark this job done?"
      message="For finished work that the mechanic cannot mark. The operator is then asked to pay."
      confirmLabel="Mark done"
      isBusy={isSubmitting}
      onConfirm={submitForm}
    >
      <FormTextField
        control={form.control}
        name="workSummary"
        label="Work summary"
        placeholder="Shown on the Job Summary"
        multiline
      />
      <RepairOutcomeChips
        label="Outcome, if known"
        selectedOutcome={repairOutcome}
        onSelect={(outcome) =>
          setRepairOutcome(outcome === repairOutcome ? undefined : outcome)
        }
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Kept in the audit log"
        returnKeyType="done"
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
    </ConfirmSheet>
  );
}

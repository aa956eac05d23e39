import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useCompleteJob } from "../../../api/dispatch-jobs";
import type { RepairOutcome } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import { RequestErrorBanner } from "../../../components/screen";
import {
  ChoiceChips,
  Column,
  ConfirmSheet,
  SectionLabel,
} from "../../../components/ui";
import { createTextSchema } from "../../../utils/field-schemas";
import { REPAIR_OUTCOMES } from "../../mechanic/active-job/useWorkSummaryForm";

const OUTCOME_CHOICES = REPAIR_OUTCOMES.map((outcome) => ({
  value: outcome,
  label: REPAIR_OUTCOME_APPEARANCE[outcome].label,
}));

const completionSchema = z.object({
  workSummary: createTextSchema(LIMITS.workSummaryLength, "Summary required"),
  reason: createTextSchema(
    LIMITS.noteLength,
    "Say why you are marking it done",
  ),
});

interface CompleteJobSheetProps {
  jobId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function CompleteJobSheet({
  jobId,
  ...sheetProps
}: CompleteJobSheetProps): ReactElement {
  const completeJob = useCompleteJob(jobId);
  const [repairOutcome, setRepairOutcome] = useState<RepairOutcome>();
  const form = useForm({
    resolver: zodResolver(completionSchema),
    defaultValues: { workSummary: "", reason: "" },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await completeJob.mutateAsync({ ...values, repairOutcome });
      sheetProps.onClose();
    },
    { workSummary: "workSummary", reason: "reason" },
  );

  return (
    <ConfirmSheet
      {...sheetProps}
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
      <Column gap="sm">
        <SectionLabel>Outcome, if known</SectionLabel>
        <ChoiceChips
          accessibilityLabel="Outcome"
          choices={OUTCOME_CHOICES}
          selectedValue={repairOutcome}
          onSelect={(outcome) =>
            setRepairOutcome(outcome === repairOutcome ? undefined : outcome)
          }
        />
      </Column>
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

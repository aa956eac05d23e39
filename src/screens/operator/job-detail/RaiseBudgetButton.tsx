import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { useEditJob } from "../../../api/posted-jobs";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ConfirmSheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { createMoneySchema } from "../../../components/form/field-schemas";
import { formatCentsCompact } from "../../../utils/money";

interface RaiseBudgetSheetProps {
  jobId: string;
  currentBudgetCents: number;
  /** A lower amount alerts nobody. */
  nextAlertBudgetCents: number;
  isOpen: boolean;
  onClose: () => void;
}

function RaiseBudgetSheet({
  jobId,
  currentBudgetCents,
  nextAlertBudgetCents,
  ...sheetProps
}: RaiseBudgetSheetProps): ReactElement {
  const editJob = useEditJob(jobId);
  const currentBudget = formatCentsCompact(currentBudgetCents);

  // The server takes the current amount as a repeated request: it succeeds and alerts nobody.
  const budgetFormSchema = z.object({
    budgetCents: createMoneySchema(LIMITS.budgetCents).refine(
      (cents) => cents > currentBudgetCents,
      `Enter more than the current ${currentBudget}`,
    ),
  });
  const form = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: { budgetCents: "" },
  });

  const typedBudget = useWatch({ control: form.control, name: "budgetCents" });
  const typedRaise = budgetFormSchema.safeParse({
    budgetCents: typedBudget,
  }).data;
  const isBelowAlertBudget =
    typedRaise !== undefined && typedRaise.budgetCents < nextAlertBudgetCents;

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await editJob.mutateAsync(values);
      sheetProps.onClose();
      form.resetField("budgetCents");
    },
    { budgetCents: "budgetCents" },
  );

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Raise the budget"
      message={`It is ${currentBudget} now, and cannot be lowered later. At ${formatCentsCompact(nextAlertBudgetCents)} or more, mechanics are alerted again.`}
      confirmLabel={
        isBelowAlertBudget ? "Raise without an alert" : "Raise and alert again"
      }
      isBusy={isSubmitting}
      onConfirm={submitForm}
    >
      <FormTextField
        control={form.control}
        name="budgetCents"
        label="New budget"
        hint="Covers labor and call-out. Parts need your approval."
        {...INPUT_PRESETS.money}
        textVariant="title"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
    </ConfirmSheet>
  );
}

export function RaiseBudgetButton({ job }: { job: Job }): ReactElement | null {
  const { openSheet, sheetProps } = useSheet();

  if (job.budgetCents === null || job.nextAlertBudgetCents === null) {
    return null;
  }

  return (
    <>
      <Button
        label="Raise budget"
        variant="secondary"
        fill
        onPress={openSheet}
      />
      <RaiseBudgetSheet
        jobId={job.id}
        currentBudgetCents={job.budgetCents}
        nextAlertBudgetCents={job.nextAlertBudgetCents}
        {...sheetProps}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormTextField } from "../../../components/form/FormTextField";
import { RepairOutcomeChips } from "../../../components/job/RepairOutcomeChips";
import { Card } from "../../../components/ui";
import type { WorkSummaryForm } from "./useWorkSummaryForm";

export function WorkSummaryFields({
  form,
}: {
  form: WorkSummaryForm;
}): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "repairOutcome" });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="workSummary"
        label="Work Summary"
        placeholder="What you found, what you did and how you checked it"
        hint="Saved on this phone as you type."
        multiline
      />
      <RepairOutcomeChips
        label="Outcome"
        selectedOutcome={value}
        error={fieldState.error?.message}
        onSelect={onChange}
      />
    </Card>
  );
}

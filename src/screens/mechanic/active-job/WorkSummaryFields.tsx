import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormTextField } from "../../../components/form/FormTextField";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import {
  Card,
  ChoiceChips,
  Column,
  SectionLabel,
} from "../../../components/ui";
import { REPAIR_OUTCOMES, type WorkSummaryForm } from "./useWorkSummaryForm";

const OUTCOME_CHOICES = REPAIR_OUTCOMES.map((value) => ({
  value,
  label: REPAIR_OUTCOME_APPEARANCE[value].label,
}));

export function WorkSummaryFields({
  form,
}: {
  form: WorkSummaryForm;
}): ReactElement {
  const {
    field: { value, onChange },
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
      <Column gap="sm">
        <SectionLabel>Outcome</SectionLabel>
        <ChoiceChips
          accessibilityLabel="Outcome"
          choices={OUTCOME_CHOICES}
          selectedValue={value}
          onSelect={onChange}
        />
      </Column>
    </Card>
  );
}

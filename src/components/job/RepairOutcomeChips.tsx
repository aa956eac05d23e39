import type { ReactElement } from "react";
import type { RepairOutcome } from "../../api/generated";
import { ChoiceChips, Column, FieldMessage, SectionLabel } from "../ui";
import { REPAIR_OUTCOME_APPEARANCE, REPAIR_OUTCOMES } from "./job-labels";

const OUTCOME_CHOICES = REPAIR_OUTCOMES.map((outcome) => ({
  value: outcome,
  label: REPAIR_OUTCOME_APPEARANCE[outcome].label,
}));

interface RepairOutcomeChipsProps {
  label: string;
  selectedOutcome: RepairOutcome | undefined;
  error?: string;
  onSelect: (outcome: RepairOutcome) => void;
}

export function RepairOutcomeChips({
  label,
  selectedOutcome,
  error,
  onSelect,
}: RepairOutcomeChipsProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel>{label}</SectionLabel>
      <ChoiceChips
        accessibilityLabel="Outcome"
        choices={OUTCOME_CHOICES}
        selectedValue={selectedOutcome}
        onSelect={onSelect}
      />
      {error !== undefined && <FieldMessage error={error} />}
    </Column>
  );
}

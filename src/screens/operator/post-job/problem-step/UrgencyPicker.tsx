import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import type { Airport, Urgency } from "../../../../api/generated";
import { URGENCY_APPEARANCE } from "../../../../components/job/job-labels";
import { Column, OptionCard, SectionLabel } from "../../../../components/ui";
import type { PostJobForm } from "../post-job-schema";
import { DueTimeField } from "./DueTimeField";

const URGENCY_OPTIONS: { urgency: Urgency; description: string }[] = [
  { urgency: "aog_now", description: "Cannot fly until it is fixed" },
  { urgency: "today", description: "Before the day is out" },
  { urgency: "scheduled", description: "Pick a date and time" },
];

export function UrgencyPicker({
  form,
  airport,
}: {
  form: PostJobForm;
  airport: Airport | null;
}): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name: "urgency" });

  return (
    <Column role="radiogroup" aria-label="Urgency">
      <SectionLabel>Urgency</SectionLabel>
      {URGENCY_OPTIONS.map(({ urgency, description }) => {
        const { label, icon, tone } = URGENCY_APPEARANCE[urgency];

        return (
          <OptionCard
            key={urgency}
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            isSelected={value === urgency}
            onSelect={() => onChange(urgency)}
          >
            {urgency === "scheduled" && airport && (
              <DueTimeField form={form} airport={airport} />
            )}
          </OptionCard>
        );
      })}
    </Column>
  );
}

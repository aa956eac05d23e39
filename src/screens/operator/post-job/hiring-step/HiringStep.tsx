import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import {
  Column,
  OptionCard,
  RowGroup,
  SectionLabel,
} from "../../../../components/ui";
import { CoverageBanner } from "../CoverageBanner";
import type { FormSectionProps } from "../post-job-schema";
import { AccessRow } from "./AccessRow";
import { BudgetField } from "./BudgetField";
import { RequirementsRow } from "./RequirementsRow";

export function HiringStep({ form, values }: FormSectionProps): ReactElement {
  const {
    field: { value: mode, onChange },
  } = useController({ control: form.control, name: "mode" });

  return (
    <>
      <Column role="radiogroup" aria-label="How to hire">
        <SectionLabel>How do you want to hire?</SectionLabel>
        <OptionCard
          icon="flash"
          tone="accent"
          title="Set a budget"
          subtitle="First qualified mechanic to accept"
          isSelected={mode === "budget"}
          onSelect={() => onChange("budget")}
        >
          <BudgetField form={form} values={values} />
        </OptionCard>
        <OptionCard
          icon="pricetags-outline"
          tone="info"
          title="Get quotes"
          subtitle="Compare arrival times and prices"
          isSelected={mode === "open"}
          onSelect={() => onChange("open")}
        />
      </Column>
      <RowGroup>
        <AccessRow form={form} values={values} />
        <RequirementsRow form={form} values={values} />
      </RowGroup>
      <CoverageBanner values={values} isWarningOnly />
    </>
  );
}

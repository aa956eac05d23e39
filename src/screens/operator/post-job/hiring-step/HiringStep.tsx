import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormTextField } from "../../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../../components/form/input-presets";
import {
  Column,
  OptionCard,
  RowGroup,
  SectionLabel,
  Text,
} from "../../../../components/ui";
import { useCurrentUser } from "../../../../session/current-user";
import { CoverageBanner } from "../CoverageBanner";
import type { FormSectionProps } from "../post-job-schema";
import { AccessRow } from "./AccessRow";
import { BudgetField } from "./BudgetField";
import { RequirementsRow } from "./RequirementsRow";
import { useHasPermission } from "../../../../api/permissions";
import { OnSiteMemberRow } from "./OnSiteMemberRow";

export function HiringStep({ form, values }: FormSectionProps): ReactElement {
  const { phone, hasTeam } = useCurrentUser();
  const canSetBudget = useHasPermission("approve_work");
  const {
    field: { value: mode, onChange },
  } = useController({ control: form.control, name: "mode" });

  return (
    <>
      <Column role="radiogroup" aria-label="How to hire">
        <SectionLabel>How do you want to hire?</SectionLabel>
        {canSetBudget && (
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
        )}
        <OptionCard
          icon="pricetags-outline"
          tone="info"
          title="Get quotes"
          subtitle={
            canSetBudget
              ? "Compare arrival times and prices"
              : "A manager picks one and hires"
          }
          isSelected={mode === "open"}
          onSelect={() => onChange("open")}
        />
      </Column>
      {phone === null && (
        <FormTextField
          {...INPUT_PRESETS.phone}
          control={form.control}
          name="contactPhone"
          label="Contact phone (optional)"
          hint="So that the mechanic you hire can call you."
        />
      )}

      <RowGroup>
        {(hasTeam || values.onSiteUserId !== undefined) && (
          <OnSiteMemberRow form={form} />
        )}
        <AccessRow form={form} values={values} />
        <RequirementsRow form={form} values={values} />
      </RowGroup>
      <CoverageBanner values={values} isWarningOnly />
      <Text variant="small" color="secondary">
        A job that nobody takes expires 24 hours after you post it, a scheduled
        one too. You can then repost it.
      </Text>
    </>
  );
}

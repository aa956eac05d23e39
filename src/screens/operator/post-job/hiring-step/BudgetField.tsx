import type { ReactElement } from "react";
import { useBudgetPreview } from "../../../../api/budget-preview";
import { FormTextField } from "../../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../../components/form/input-presets";
import { DiscountedTotalNote } from "../../../../components/job/DiscountedTotalNote";
import { budgetSchema, type FormSectionProps } from "../post-job-schema";

export function BudgetField({ form, values }: FormSectionProps): ReactElement {
  const price = useBudgetPreview(
    budgetSchema.safeParse(values.budget).data,
  ).data;

  return (
    <>
      <FormTextField
        {...INPUT_PRESETS.money}
        control={form.control}
        name="budget"
        label="Budget"
        isLabelHidden
        textVariant="title"
        hint="Covers labor and call-out. Parts need your approval."
      />
      {price && <DiscountedTotalNote price={price} />}
    </>
  );
}

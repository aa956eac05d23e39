import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import { FieldPair } from "../../../components/form/FieldPair";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { SegmentedControl } from "../../../components/ui";
import { BillLinesField } from "./BillLinesField";
import type { ChangeRequestFormState } from "./change-request-schema";

const DIRECTION_CHOICES = [
  { value: "add", label: "Add to the bill" },
  { value: "reduce", label: "Reduce the bill" },
] as const;

// An error concerns the amounts together, so a change to one validates them all.
const AMOUNT_RULES = { deps: "amounts" } as const;

export function AmountFields({
  form,
  isBudget,
}: {
  form: ChangeRequestFormState;
  isBudget: boolean;
}): ReactElement {
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: direction } = useController({
    control,
    name: "amounts.direction",
    rules: AMOUNT_RULES,
  });
  const { field: lines } = useController({
    control,
    name: "amounts.lines",
    rules: AMOUNT_RULES,
  });
  const isReduction = direction.value === "reduce";
  const reductionLabel = isBudget ? "Off the budget" : "Off the call-out";

  const calloutField = (
    <FormTextField
      control={control}
      name="amounts.calloutCents"
      rules={AMOUNT_RULES}
      label={isReduction ? reductionLabel : "Another call-out"}
      placeholder="0"
      {...INPUT_PRESETS.money}
      returnKeyType="done"
    />
  );

  return (
    <>
      <SegmentedControl
        accessibilityLabel="Kind of change"
        choices={DIRECTION_CHOICES}
        selectedValue={direction.value}
        onSelect={direction.onChange}
      />
      {isBudget ? (
        calloutField
      ) : (
        <FieldPair>
          <FormTextField
            control={control}
            name="amounts.hours"
            rules={AMOUNT_RULES}
            label={isReduction ? "Hours off" : "Hours"}
            placeholder="0"
            {...INPUT_PRESETS.hours}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("amounts.calloutCents")}
          />
          {calloutField}
        </FieldPair>
      )}
      <BillLinesField
        lines={lines.value}
        isCredit={isReduction}
        error={errors.amounts?.lines?.message}
        onChange={lines.onChange}
      />
    </>
  );
}

import type { ReactElement } from "react";
import { FieldPair } from "../../../components/form/FieldPair";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import type { QuoteFormControl } from "./quote-form-schema";

interface LabourFieldsProps {
  control: QuoteFormControl;
  onFocusField: (name: "rateCents" | "calloutCents") => void;
}

export function LabourFields({
  control,
  onFocusField,
}: LabourFieldsProps): ReactElement {
  return (
    <>
      <FieldPair>
        <FormTextField
          control={control}
          name="hours"
          label="Hours"
          {...INPUT_PRESETS.hours}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => onFocusField("rateCents")}
        />
        <FormTextField
          control={control}
          name="rateCents"
          label="Hourly rate"
          {...INPUT_PRESETS.money}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => onFocusField("calloutCents")}
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="calloutCents"
        label="Call-out"
        hint="Your flat charge for the trip. Leave it blank for none."
        {...INPUT_PRESETS.money}
        returnKeyType="done"
      />
    </>
  );
}
